import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

/** @returns {import('#core/ports.js').Services} */
export function useServices() {
    return useContext(ServicesContext);
}

import {createStore} from 'idb-keyval';

export const recordStore = createStore('lanecall-records', 'entries');
export const cacheStore = createStore('lanecall-cache', 'entries');
export const mediaStore = createStore('lanecall-media', 'entries');

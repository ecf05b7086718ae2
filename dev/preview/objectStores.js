import {createStore} from 'idb-keyval';

export const recordStore = createStore('lanecall-records', 'entries');
export const mediaStore = createStore('lanecall-media', 'entries');

// One cache per content source: with a shared one, the app would show the cached sample for 6 hours after a switch to other content.
export const cacheStore = createStore(`lanecall-cache ${import.meta.env.CONTENT_SOURCE}`, 'entries');

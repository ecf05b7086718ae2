import pLimit from 'p-limit';

/** Returns the two ways in which thunks coordinate asynchronous tasks that have the same key. */
export function createTaskCoordinator() {
    const promiseByKey = new Map();
    const queueByKey = new Map();

    return {
        /** Starts `runTask` unless a task with `key` is running; every caller gets the running task's result. */
        shareTask(key, runTask) {
            if (!promiseByKey.has(key)) {
                promiseByKey.set(
                    key,
                    runTask().finally(() => promiseByKey.delete(key)),
                );
            }

            return promiseByKey.get(key);
        },

        /** Starts `runTask` once every earlier task with `key` has settled. */
        enqueueTask(key, runTask) {
            if (!queueByKey.has(key)) {
                queueByKey.set(key, pLimit(1));
            }

            return queueByKey.get(key)(runTask);
        },
    };
}

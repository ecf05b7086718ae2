/** Returns a function that shares one call of `load` among its callers. After a rejection, the next caller tries again. */
export function memoizeUntilRejected(load) {
    let promise = null;

    return () => {
        promise ??= load().catch((error) => {
            promise = null;
            throw error;
        });

        return promise;
    };
}

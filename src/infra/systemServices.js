/** @type {import('#core/ports.js').Clock} */
export const systemClock = {getTime: () => Date.now()};

/** @type {import('#core/ports.js').RandomSource} */
export const systemRandomSource = {getInteger: (upperBound) => Math.floor(Math.random() * upperBound)};

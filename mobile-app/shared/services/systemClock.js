/** @type {import('./interfaces.js').Clock} */
export const systemClock = {
  now: () => new Date(),

  schedule(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};

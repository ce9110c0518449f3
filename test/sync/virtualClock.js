import { setImmediate as flushMicrotasks } from 'node:timers/promises';

/** A Clock whose time moves only in `advance`, which runs the timers that fall due, in order. */
export function createVirtualClock(startDate) {
  let now = startDate.getTime();
  const timers = new Set();

  function findNextTimer(endTime) {
    let nextTimer = null;
    for (const timer of timers) {
      if (timer.time <= endTime && (!nextTimer || timer.time < nextTimer.time)) nextTimer = timer;
    }
    return nextTimer;
  }

  return {
    now: () => new Date(now),

    schedule(callback, delayMs) {
      const timer = { time: now + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },

    async advance(durationMs) {
      const endTime = now + durationMs;
      await flushMicrotasks();
      for (let timer = findNextTimer(endTime); timer; timer = findNextTimer(endTime)) {
        timers.delete(timer);
        now = timer.time;
        timer.callback();
        await flushMicrotasks();
      }
      now = endTime;
    },
  };
}

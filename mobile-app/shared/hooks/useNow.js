import { useEffect, useState } from 'react';

import { useOnForeground } from './useOnForeground.js';
import { useServices } from './useServices.js';

const MINUTE_MS = 60_000;
// A chore is overdue only after its due moment, so each update comes just past the minute.
const MINUTE_OFFSET_MS = 50;

/** The current Date, updated every minute and on return from the background. */
export function useNow() {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);

  useOnForeground(() => setNow(clock.now()));
  useEffect(() => {
    const nextUpdateTime = now - (now % MINUTE_MS) + MINUTE_MS + MINUTE_OFFSET_MS;
    return clock.schedule(() => setNow(clock.now()), nextUpdateTime - clock.now());
  }, [clock, now]);

  return now;
}

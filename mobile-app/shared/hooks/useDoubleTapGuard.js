import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from './useServices.js';

export const DOUBLE_TAP_WINDOW_MS = 500;
const NO_KEYS = [];

/**
 * `runOnce(key, action)` runs `action` unless `key` is locked, then locks it. All keys unlock
 * together, one double-tap window after the last one was locked.
 */
export function useDoubleTapGuard() {
  const { clock } = useServices();
  const [lockedKeys, setLockedKeys] = useState(NO_KEYS);
  // A second tap can arrive before the state of the first has rendered.
  const lockedKeysRef = useRef(NO_KEYS);

  useEffect(() => {
    if (lockedKeys === NO_KEYS) return undefined;
    return clock.schedule(() => {
      lockedKeysRef.current = NO_KEYS;
      setLockedKeys(NO_KEYS);
    }, DOUBLE_TAP_WINDOW_MS);
  }, [clock, lockedKeys]);

  const runOnce = useCallback((key, action) => {
    if (lockedKeysRef.current.includes(key)) return;
    lockedKeysRef.current = [...lockedKeysRef.current, key];
    setLockedKeys(lockedKeysRef.current);
    action();
  }, []);

  return { lockedKeys, runOnce };
}

import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectChores, selectIsOffline } from '../syncSlice.js';
import { useScreenListener } from './useScreenListener.js';
import { useSyncEngine } from './useSyncEngine.js';

/** The `maxCount` most recently finished one-offs. A `maxCount` of 0 loads nothing. */
export function useFinishedChores(maxCount) {
  const criteria = useMemo(() => (maxCount > 0 ? { maxCount } : null), [maxCount]);
  const { result, ...listener } = useScreenListener(useSyncEngine().watchFinishedChores, criteria);
  const knownChores = useSelector(selectChores);
  const isOffline = useSelector(selectIsOffline);

  const chores = useMemo(() => {
    // Online, the listener's list leaves out a finished chore that the partner has deleted.
    const listedIds = result && !isOffline ? new Set(result.map(({ id }) => id)) : null;
    return knownChores
      .filter(({ id, status }) => status === 'done' && (!listedIds || listedIds.has(id)))
      .sort((first, second) => second.updatedAt - first.updatedAt)
      .slice(0, maxCount);
  }, [result, knownChores, isOffline, maxCount]);

  return { chores, listener };
}

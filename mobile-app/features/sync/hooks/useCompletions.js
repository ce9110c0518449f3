import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { indexById } from '../engine/documentMaps.js';
import { filterCompletions } from '../engine/queries.js';
import { selectKnownCompletions } from '../syncSlice.js';
import { useScreenListener } from './useScreenListener.js';
import { useSyncEngine } from './useSyncEngine.js';

/**
 * The matching completions, newest first, with this device's pending changes applied.
 *
 * @param {import('../engine/queries.js').CompletionCriteria} criteria
 */
export function useCompletions({ choreId, since, maxCount }) {
  const criteria = useMemo(() => ({ choreId, since, maxCount }), [choreId, since, maxCount]);
  const { result, ...listener } = useScreenListener(useSyncEngine().watchCompletions, criteria);
  const knownCompletions = useSelector(selectKnownCompletions);

  const completions = useMemo(() => {
    const completionsById = { ...indexById(result ?? []), ...knownCompletions };
    return filterCompletions(Object.values(completionsById).filter(Boolean), criteria);
  }, [result, knownCompletions, criteria]);

  return { completions, listener };
}

import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectChoreById } from '../syncSlice.js';
import { useScreenListener } from './useScreenListener.js';
import { useSyncEngine } from './useSyncEngine.js';

/** Follows one chore whatever its status. `chore` is null once deleted, undefined until loaded. */
export function useChore(choreId) {
  const criteria = useMemo(() => ({ choreId }), [choreId]);
  const listener = useScreenListener(useSyncEngine().watchChore, criteria);
  const currentChore = useSelector((state) => selectChoreById(state, choreId));

  // A chore is briefly unknown between leaving the live list and being found finished or deleted.
  const [lastKnownChore, setLastKnownChore] = useState(currentChore);
  if (currentChore !== undefined && currentChore !== lastKnownChore)
    setLastKnownChore(currentChore);

  return { chore: lastKnownChore, listener };
}

import { useMemo, useState } from 'react';

import { useDoubleTapGuard } from '../../../shared/hooks/useDoubleTapGuard.js';
import { useChoreActions } from '../../chores/index.js';

/**
 * Completes or skips from a row. The change is submitted at once, but the list keeps its layout
 * while the row animates out, so a second tap hits neither the next occurrence nor another chore.
 */
export function useRowExit(currentItems) {
  const { completeChore, skipChore } = useChoreActions();
  const { lockedKeys: exitingIds, runOnce } = useDoubleTapGuard();
  const [frozenItems, setFrozenItems] = useState(currentItems);
  const isFrozen = exitingIds.length > 0;
  if (!isFrozen && frozenItems !== currentItems) setFrozenItems(currentItems);

  const rowActions = useMemo(
    () => ({
      onComplete: (chore) => runOnce(chore.id, () => completeChore(chore)),
      onSkip: (chore) => runOnce(chore.id, () => skipChore(chore)),
    }),
    [runOnce, completeChore, skipChore],
  );

  return { items: isFrozen ? frozenItems : currentItems, exitingIds, rowActions };
}

import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../../../shared/hooks/useServices.js';
import { selectUserId } from '../../auth/index.js';
import { selectPartner } from '../../household/index.js';
import { getUserKeyPrefix } from '../../sync/index.js';

/** The remembered filter: `all`, `mine` or `partner`; null until it has been read from storage. */
export function useAssigneeFilter() {
  const { storage } = useServices();
  const userId = useSelector(selectUserId);
  const partner = useSelector(selectPartner);
  const [storedFilter, setStoredFilter] = useState(null);
  const storageKey = `${getUserKeyPrefix(userId)}todayFilter`;

  // The sync engine reports a failing storage; the filter then lasts until the app closes.
  useEffect(() => {
    storage
      .getItem(storageKey)
      .catch(() => null)
      .then((value) => setStoredFilter((current) => current ?? value ?? 'all'));
  }, [storage, storageKey]);

  const setFilter = useCallback(
    (value) => {
      setStoredFilter(value);
      storage.setItem(storageKey, value).catch(() => null);
    },
    [storage, storageKey],
  );

  const filter = storedFilter === 'partner' && !partner ? 'all' : storedFilter;
  return { filter, setFilter, assigneeId: { mine: userId, partner: partner?.id }[filter] };
}

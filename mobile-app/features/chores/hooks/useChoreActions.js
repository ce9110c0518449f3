import { useMemo } from 'react';

import { useServices } from '../../../shared/hooks/useServices.js';
import { useSyncEngine } from '../../sync/index.js';
import { createChoreActions } from '../createChoreActions.js';
import { useWording } from './useWording.js';

export function useChoreActions() {
  const engine = useSyncEngine();
  const { clock, toasts, createId } = useServices();
  const { t, formatters } = useWording();
  return useMemo(
    () => createChoreActions({ engine, clock, toasts, createId, t, formatters }),
    [engine, clock, toasts, createId, t, formatters],
  );
}

import { useEffect } from 'react';

import { useNow } from '../../../shared/hooks/useNow.js';
import { useOnForeground } from '../../../shared/hooks/useOnForeground.js';
import { useSyncEngine } from '../hooks/useSyncEngine.js';

/** Tells the engine, which imports no React Native, when time passes and when the app returns. */
export default function SyncLifecycle() {
  const engine = useSyncEngine();
  const now = useNow();

  useOnForeground(engine.reconnectIfOffline);
  useEffect(() => {
    engine.refreshDate();
  }, [engine, now]);

  return null;
}

/**
 * Keeps a set of listeners running. Each handler receives only results from the server, together
 * with the previous one: the SDK's cache is empty after a restart, and must not replace anything.
 */
export function createListenerSet({ gateway, onChange }) {
  const listeners = new Map();
  let hasRestartedAfterError = false;

  const listStatuses = () => [...listeners.values()].map(({ status }) => status);
  const isWaiting = () => listStatuses().includes('waiting');
  const isCurrent = () => listStatuses().every((status) => status === 'current');

  function startListener(target) {
    const listener = { target, status: 'waiting' };
    let previousResult;

    function handleResult(result, { fromCache }) {
      listener.status = fromCache ? 'waiting' : 'current';
      if (!fromCache) {
        target.onResult(result, previousResult);
        previousResult = result;
      }
      if (isCurrent()) hasRestartedAfterError = false;
      onChange();
    }

    // Leaving a household revokes access before the user document reports it. One restart reads
    // that document again, which tells such an error from a real one.
    function handleError() {
      listener.status = 'failed';
      if (!hasRestartedAfterError) restart();
      hasRestartedAfterError = true;
      onChange();
    }

    listener.stop = target.query
      ? gateway.watchQuery(target.query, handleResult, handleError)
      : gateway.watchDocument(target.path, handleResult, handleError);
    return listener;
  }

  /** @param {Array<{ path?: string, query?: object, onResult: Function }>} targets */
  function setTargets(targets) {
    const targetsByKey = new Map(targets.map((target) => [JSON.stringify(target), target]));
    for (const [key, listener] of listeners) {
      if (targetsByKey.has(key)) continue;
      listener.stop();
      listeners.delete(key);
    }
    for (const [key, target] of targetsByKey) {
      if (!listeners.has(key)) listeners.set(key, startListener(target));
    }
  }

  function restart() {
    const targets = [...listeners.values()].map(({ target }) => target);
    setTargets([]);
    setTargets(targets);
  }

  const hasFailure = () => listStatuses().includes('failed') && !isWaiting();
  return { setTargets, restart, isWaiting, isCurrent, hasFailure };
}

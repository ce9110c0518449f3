/**
 * Keeps a set of listeners running. Each handler receives only results from the server, together
 * with the previous one: the SDK's cache is empty after a restart, and must not replace anything.
 */
export function createListenerSet({ gateway, onChange }) {
  const listeners = new Map();

  function startListener({ path, query, onResult }) {
    const listener = { isCurrent: false, hasFailed: false };
    let previousResult;

    function handleResult(result, { fromCache }) {
      listener.isCurrent = !fromCache;
      if (!fromCache) {
        onResult(result, previousResult);
        previousResult = result;
      }
      onChange();
    }

    function handleError() {
      listener.hasFailed = true;
      onChange();
    }

    listener.stop = query
      ? gateway.watchQuery(query, handleResult, handleError)
      : gateway.watchDocument(path, handleResult, handleError);
    return listener;
  }

  return {
    hasFailure: () => [...listeners.values()].some(({ hasFailed }) => hasFailed),
    isWaiting: () =>
      [...listeners.values()].some(({ isCurrent, hasFailed }) => !isCurrent && !hasFailed),

    /** @param {Array<{ path?: string, query?: object, onResult: Function }>} targets */
    setTargets(targets) {
      const targetsByKey = new Map(targets.map((target) => [JSON.stringify(target), target]));
      for (const [key, listener] of listeners) {
        if (targetsByKey.has(key)) continue;
        listener.stop();
        listeners.delete(key);
      }
      for (const [key, target] of targetsByKey) {
        if (!listeners.has(key)) listeners.set(key, startListener(target));
      }
    },
  };
}

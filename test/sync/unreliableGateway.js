import { createFirestoreError } from '../support/memoryServer.js';

/**
 * Wraps a Gateway in a simulated network: latency, outages, lost replies, and listener results that
 * arrive late or merged. `phone` holds the settings; `wait` never resolves once the app is killed.
 */
export function createUnreliableGateway(gateway, phone, wait) {
  async function sendRequest(runRequest) {
    await wait(phone.getLatencyMs());
    if (!phone.isReachable) throw createFirestoreError('unavailable');
    const result = await runRequest();
    const isReplyLost = phone.lostReplyCount > 0;
    if (isReplyLost) phone.lostReplyCount -= 1;
    await wait(phone.getLatencyMs());
    if (isReplyLost || !phone.isReachable) throw createFirestoreError('unavailable');
    return result;
  }

  async function waitUntilReachable() {
    while (!phone.isReachable) await wait(500);
  }

  // The SDK queues a plain write while offline, instead of failing it.
  const createQueuedWrite = (methodName) => async (path, document) => {
    phone.queuedWriteCount += 1;
    await waitUntilReachable();
    await sendRequest(async () => {
      await gateway[methodName](path, document);
      phone.committedWrites.push({ path, document });
    });
  };

  const createDelayedWatch = (methodName, emptyResult) => (target, onResult, onError) => {
    const queuedResults = [];
    let isActive = true;

    async function deliverResults() {
      while (queuedResults.length > 0) {
        await wait(phone.getListenerLatencyMs());
        await waitUntilReachable();
        const [result] = queuedResults.splice(0, phone.getMergedResultCount()).slice(-1);
        if (isActive) onResult(result, { fromCache: false });
      }
    }

    if (!phone.isReachable) {
      wait(0).then(() => isActive && onResult(emptyResult, { fromCache: true }));
    }
    const enqueueResult = (result, { fromCache }) => {
      if (fromCache) return;
      queuedResults.push(result);
      if (queuedResults.length === 1) deliverResults();
    };
    const stopWatching = gateway[methodName](target, enqueueResult, onError);
    return () => {
      isActive = false;
      stopWatching();
    };
  };

  async function runRecordedTransaction(runOperations) {
    const writes = [];
    const result = await gateway.runTransaction(async (transaction) => {
      const createRecordedWrite = (methodName) => (path, document) => {
        writes.push({ path, document });
        transaction[methodName](path, document);
      };
      const value = await runOperations({
        get: transaction.get,
        set: createRecordedWrite('set'),
        delete: createRecordedWrite('delete'),
      });
      // The partner can commit between this transaction's reads and its commit.
      await wait(phone.getLatencyMs());
      return value;
    });
    phone.committedWrites.push(...writes);
    return result;
  }

  return {
    watchDocument: createDelayedWatch('watchDocument', null),
    watchQuery: createDelayedWatch('watchQuery', []),
    readQuery: (query) => sendRequest(() => gateway.readQuery(query)),
    setDocument: createQueuedWrite('setDocument'),
    updateDocument: createQueuedWrite('updateDocument'),
    deleteDocument: createQueuedWrite('deleteDocument'),
    runTransaction: (runOperations) => sendRequest(() => runRecordedTransaction(runOperations)),
    reconnect: async () => {},
  };
}

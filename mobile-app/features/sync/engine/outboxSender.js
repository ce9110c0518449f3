const REJECTION_CODES = ['permission-denied', 'invalid-argument', 'not-found'];
const CONTENTION_CODES = ['aborted', 'failed-precondition', 'already-exists'];
const MIN_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 15_000;

// An error without a code is a defect, which no number of retries would fix.
const isRejection = (error) => !error.code || REJECTION_CODES.includes(error.code);

/**
 * Sends the outbox's items one at a time, in order. A rejected item stays, and blocks only later
 * items for the same document.
 *
 * @param {object} options
 * @param {(item: object, isRetry: boolean) => Promise<object>} options.sendItem
 * @param {(item: object, result: object) => Promise<void>} options.onSent Removes the item.
 */
export function createOutboxSender({ outbox, clock, sendItem, onSent, onRejected }) {
  const attemptedIds = new Set();
  const rejectedIds = new Set();
  let isRunning = false;
  let isSending = false;
  let backoffMs = MIN_BACKOFF_MS;
  let cancelBackoff;

  function findNextItem() {
    const items = outbox.getItems();
    const blockedPaths = items.filter(({ id }) => rejectedIds.has(id)).map(({ path }) => path);
    return items.find(({ path }) => !blockedPaths.includes(path));
  }

  async function sendWithRecheck(item) {
    const isRetry = attemptedIds.has(item.id);
    attemptedIds.add(item.id);
    try {
      return await sendItem(item, isRetry);
    } catch (error) {
      // A lost race can surface as either kind of error; a second attempt reads the new state.
      const mayHaveLostRace = isRejection(error) || CONTENTION_CODES.includes(error.code);
      if (!mayHaveLostRace || !isRunning) throw error;
      return sendItem(item, true);
    }
  }

  /** Resolves to false if the item has to be tried again later. */
  async function processItem(item) {
    await outbox.waitForWrites();
    if (!isRunning) return false;
    try {
      const result = await sendWithRecheck(item);
      if (isRunning) await onSent(item, result);
      return true;
    } catch (error) {
      if (!isRunning || !isRejection(error)) return false;
      rejectedIds.add(item.id);
      onRejected(item);
      return true;
    }
  }

  async function sendPending() {
    const item = findNextItem();
    if (!isRunning || isSending || !item) return;
    cancelBackoff?.();

    isSending = true;
    const isFinished = await processItem(item);
    isSending = false;

    if (isFinished) {
      sendPendingNow();
    } else if (isRunning) {
      cancelBackoff = clock.schedule(sendPending, backoffMs);
      backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
    }
  }

  function sendPendingNow() {
    backoffMs = MIN_BACKOFF_MS;
    sendPending();
  }

  return {
    sendPendingNow,
    isRejected: (id) => rejectedIds.has(id),
    getNextItemId: () => findNextItem()?.id,

    start() {
      // The previous process may have sent any stored item before it ended.
      outbox.getItems().forEach(({ id }) => attemptedIds.add(id));
      isRunning = true;
      sendPendingNow();
    },

    stop() {
      isRunning = false;
      cancelBackoff?.();
    },

    retryRejected(id) {
      rejectedIds.delete(id);
      sendPendingNow();
    },
  };
}

import { getChorePath, getUserPath } from '@twomugs/domain';

import { applyOutbox, summarizeChange } from './applyOutbox.js';
import { reuseEqualValues } from './documentMaps.js';
import { createOutbox } from './outbox.js';
import { createOutboxSender } from './outboxSender.js';
import { createScreenListeners } from './screenListeners.js';
import { sendChange } from './sendChange.js';
import { createServerReplica, EMPTY_SUMMARY } from './serverReplica.js';
import { createSnapshotStore } from './snapshotStore.js';
import { createStallDetector } from './stallDetector.js';

/** @type {import('./interfaces.js').SyncView} */
export const EMPTY_VIEW = {
  ...EMPTY_SUMMARY,
  chores: {},
  completions: {},
  pendingChanges: [],
  unreadableCount: 0,
  isOffline: false,
  hasListenerError: false,
};

/**
 * One user's write path and read model. A change goes to the outbox, then to Firestore; the view
 * is the last server snapshot with the outbox applied on top.
 *
 * @param {object} options
 * @param {import('./interfaces.js').Gateway} options.gateway
 * @param {(view: import('./interfaces.js').SyncView) => void} options.onView
 * @param {(notice: import('./interfaces.js').SyncNotice) => void} options.onNotice
 */
export function createSyncEngine(options) {
  const { userId, gateway, storage, clock, connectivity, createId, onView, onNotice } = options;
  let view = EMPTY_VIEW;
  let isStopped = false;
  let hasNetwork = true;
  let stopConnectivity;

  const onStorageError = () => onNotice({ type: 'storageFailed' });
  const outbox = createOutbox({ userId, storage, onStorageError });
  const snapshotStore = createSnapshotStore({ userId, storage, onStorageError });
  const listenerStall = createStallDetector(clock, publishView);
  const senderStall = createStallDetector(clock, publishView);
  const sender = createOutboxSender({
    outbox,
    clock,
    sendItem,
    onSent: handleSent,
    onRejected: handleRejected,
  });
  const replica = createServerReplica({
    userId,
    gateway,
    clock,
    hasPendingChange: (choreId) =>
      outbox.getItems().some(({ payload }) => payload.choreId === choreId),
    onChange: handleReplicaChange,
    onHouseholdId: dropChangesOutside,
    onActivities(activities) {
      if (activities.length > 0 && !isStopped) onNotice({ type: 'partnerActivity', activities });
    },
  });

  function publishView() {
    if (isStopped) return;
    listenerStall.track(replica.isWaiting() ? 'listeners' : undefined);
    senderStall.track(sender.getNextItemId());

    const items = outbox.getItems();
    const projection = applyOutbox(replica.getSnapshot(), items, userId);
    view = reuseEqualValues(view, {
      ...projection,
      chores: reuseEqualValues(view.chores, projection.chores),
      pendingChanges: items.map((item) => ({
        ...summarizeChange(item),
        isRejected: sender.isRejected(item.id),
      })),
      unreadableCount: outbox.getUnreadableCount(),
      isOffline: !hasNetwork || listenerStall.isStalled() || senderStall.isStalled(),
      hasListenerError: replica.hasListenerError(),
    });
    onView(view);
  }

  function saveSnapshot() {
    if (replica.getSummary().hasLoadedUser) snapshotStore.save(replica.getSnapshot());
  }

  function handleReplicaChange() {
    if (isStopped) return;
    const hasRecovered = listenerStall.isStalled() && !replica.isWaiting();
    if (hasRecovered) sender.sendPendingNow();
    publishView();
    saveSnapshot();
  }

  function dropChangesOutside(householdId) {
    const isOutside = ({ payload }) => !payload.settings && payload.householdId !== householdId;
    const droppedItems = outbox.getItems().filter(isOutside);
    if (droppedItems.length === 0) return;
    onNotice({ type: 'householdChangesDropped', count: droppedItems.length });
    removeChanges(droppedItems.map(({ id }) => id));
  }

  function removeChanges(ids) {
    outbox.remove(ids);
    publishView();
    sender.sendPendingNow();
  }

  function sendItem(item, isRetry) {
    const memberIds = replica.getSummary().household?.memberIds ?? [userId];
    return sendChange(gateway, item, { userId, memberIds, isRetry });
  }

  async function handleSent(item, result) {
    if (result.outcome === 'conflict') {
      onNotice({
        type: 'changeDropped',
        change: summarizeChange(item),
        reason: result.conflictReason,
      });
    }
    replica.confirmChange(item, result);
    // The result is stored before the item is removed, so that a kill cannot revert the row.
    saveSnapshot();
    await snapshotStore.waitForWrites();
    removeChanges([item.id]);
  }

  function handleRejected(item) {
    if (outbox.getItems().includes(item))
      onNotice({ type: 'changeRejected', change: summarizeChange(item) });
    publishView();
  }

  // On a phone the SDK is not told about connectivity, and would wait out its backoff.
  function reconnect() {
    gateway.reconnect();
    sender.sendPendingNow();
  }

  function handleConnectivity(isConnected) {
    if (isConnected && !hasNetwork) reconnect();
    hasNetwork = isConnected;
    publishView();
  }

  /**
   * Applies the requests to the view at once, and sends them when it can.
   *
   * @param {import('@twomugs/domain/changeRequests.js').ChangeRequest[]} requests
   * @returns {string[]} The ids of the changes.
   */
  function submit(requests) {
    if (requests.length === 0) return [];
    const changes = requests.map(({ op, payload }) => ({
      id: createId(),
      op,
      path: payload.settings
        ? getUserPath(userId)
        : getChorePath(payload.householdId, payload.choreId),
      payload,
      createdAt: clock.now().getTime(),
    }));
    outbox.add(changes);
    publishView();
    sender.sendPendingNow();
    return changes.map(({ id }) => id);
  }

  return {
    ...createScreenListeners({ gateway, replica, onChange: handleReplicaChange }),
    submit,
    getView: () => view,
    updateSettings: (settings) => submit([{ op: 'update', payload: { settings } }]),
    discardChange: (id) => removeChanges([id]),
    discardUnreadable: () => outbox.removeUnreadable().then(publishView),
    /** Moves the listener for today's completions, if the household's date has changed. */
    refreshDate: replica.updateListeners,

    retryChange(id) {
      sender.retryRejected(id);
      publishView();
    },

    retryListeners() {
      replica.restartListeners();
      publishView();
    },

    reconnectIfOffline() {
      if (view.isOffline) reconnect();
    },

    async start() {
      const [storedSnapshot] = await Promise.all([
        snapshotStore.load().catch(onStorageError),
        outbox.load().catch(onStorageError),
      ]);
      if (isStopped) return;
      replica.start(storedSnapshot);
      sender.start();
      stopConnectivity = connectivity.subscribe(handleConnectivity);
      publishView();
    },

    /** Resolves once nothing more will be added to storage. */
    async stop() {
      isStopped = true;
      stopConnectivity?.();
      sender.stop();
      replica.stop();
      listenerStall.track(undefined);
      senderStall.track(undefined);
      await Promise.all([outbox.waitForWrites(), snapshotStore.waitForWrites()]);
    },
  };
}

/**
 * @typedef {object} Gateway The part of Firestore that the engine uses. Errors carry its `code`.
 * @property {(path: string, onResult: ResultHandler, onError: Function) => () => void} watchDocument
 * @property {(query: Query, onResult: ResultHandler, onError: Function) => () => void} watchQuery
 * @property {(query: Query) => Promise<object[]>} readQuery
 * @property {(path: string, document: object) => Promise<void>} setDocument Pending while offline.
 * @property {(path: string, fields: object) => Promise<void>} updateDocument Pending while offline.
 * @property {(path: string) => Promise<void>} deleteDocument Pending while offline.
 * @property {(runOperations: (transaction: Transaction) => Promise<any>) => Promise<any>} runTransaction
 *   Makes one attempt, and rejects while offline.
 * @property {() => Promise<void>} reconnect Restarts the streams without waiting for the backoff.
 *
 * @typedef {(result: object | object[] | null, metadata: { fromCache: boolean }) => void} ResultHandler
 * @typedef {{ path: string, filters: Array<[string, string, any]>, descendingBy?: string, maxCount?: number }} Query
 * @typedef {{ get(path: string): Promise<object | null>, set: Function, delete: Function }} Transaction
 */

/**
 * @typedef {object} SyncView What the screens show: the server's state with the outbox applied.
 * @property {boolean} hasLoadedUser
 * @property {boolean} hasLoadedChores
 * @property {import('@twomugs/domain/shapes.js').User | null} user
 * @property {import('@twomugs/domain/shapes.js').Household | null} household
 * @property {Record<string, import('@twomugs/domain/shapes.js').Chore | null>} chores Every active
 *   and paused chore, and the finished ones loaded so far. Null marks a chore known to be deleted.
 * @property {Record<string, import('@twomugs/domain/shapes.js').Completion | null>} completions
 *   Today's completions and this device's recent ones. Null marks one that was undone.
 * @property {boolean} hasFinishedChores
 * @property {PendingChange[]} pendingChanges
 * @property {number} unreadableCount Stored outbox items that could not be parsed.
 * @property {boolean} isOffline
 * @property {boolean} hasListenerError
 *
 * @typedef {{ id: string, action: string, choreId?: string, title?: string, isRejected: boolean }} PendingChange
 */

/**
 * @typedef {{ type: 'changeDropped', change: PendingChange, reason: string }
 *   | { type: 'changeRejected', change: PendingChange }
 *   | { type: 'partnerActivity', activities: Array<{ action: string, title?: string }> }
 *   | { type: 'householdChangesDropped', count: number }
 *   | { type: 'storageFailed' }} SyncNotice
 */

export {};

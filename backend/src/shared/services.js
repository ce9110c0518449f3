/**
 * @typedef {object} BackendServices What an entry point hands to `createBackend`.
 * @property {import('firebase-admin/firestore').Firestore} firestore
 * @property {import('firebase-admin/auth').Auth} auth
 * @property {BackendClock} clock
 * @property {Pick<Console, 'warn' | 'error'>} logger
 * @property {PushSender | null} pushSender While null, nothing is sent or recorded as sent.
 */

/**
 * @typedef {object} BackendClock
 * @property {() => number} now Epoch milliseconds.
 * @property {(durationMs: number) => Promise<void>} sleep
 */

/**
 * @typedef {object} PushSender
 * @property {(token: string, message: PushMessage) => Promise<'sent' | 'unregistered'>} send
 *   `token` is "ios:" and an APNs token, or "android:" and an FCM token; see docs/deploying.md.
 *   Resolves to "unregistered" for a dead token, which is then removed. Rejects on a transient
 *   failure, which is retried.
 */

/**
 * @typedef {object} PushMessage
 * @property {string} title
 * @property {string} body
 * @property {{ kind: 'reminder' | 'digest' | 'completion', choreId?: string }} data
 */

export {};

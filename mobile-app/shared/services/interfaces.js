/**
 * @typedef {object} PlatformServices What an entry point hands to `createApp`.
 * @property {{ auth: object, firestore: object, functions: object }} firebase
 * @property {import('@react-native-async-storage/async-storage').AsyncStorageStatic} storage
 * @property {Clock} clock
 * @property {Connectivity} connectivity
 * @property {() => string} createId
 * @property {PushService} push
 * @property {SocialProvider[]} socialProviders Only those configured for this build and platform.
 */

/**
 * @typedef {object} Clock
 * @property {() => Date} now
 * @property {(callback: () => void, delayMs: number) => () => void} schedule Returns a cancel function.
 */

/**
 * @typedef {object} Connectivity
 * @property {(listener: (isConnected: boolean) => void) => () => void} subscribe
 */

/**
 * @typedef {object} PushService
 * @property {() => Promise<'granted' | 'denied' | 'unsupported'>} requestPermission Prompts at most
 *   once per installation; later calls report the current state.
 * @property {() => Promise<string>} getToken
 * @property {(handler: (message: ReceivedMessage) => void) => () => void} onMessage
 * @property {() => Promise<void>} openSystemSettings
 * @property {() => Promise<void>} unregister Invalidates this device's token.
 */

/**
 * @typedef {object} ReceivedMessage
 * @property {string} title
 * @property {string} body
 * @property {{ kind: string, choreId?: string }} data
 * @property {boolean} wasPressed False if it arrived while the app was open.
 */

/**
 * @typedef {object} SocialProvider
 * @property {'google.com' | 'apple.com'} id
 * @property {string} name
 * @property {() => Promise<SocialAuthorization | null>} authorize Resolves to null if cancelled.
 * @property {import('react').ComponentType<{ onPress: Function }>} [BrandedButton] For a provider
 *   that requires its own button.
 *
 * @typedef {object} SocialAuthorization
 * @property {import('firebase/auth').AuthCredential} credential
 * @property {() => Promise<void>} [revokeAccess] Called before the account is deleted.
 */

export {};

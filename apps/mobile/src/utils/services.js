import { createContext } from "react";

/**
 * Everything that differs between a phone, a browser and a test. The entry point passes it to <App>.
 *
 * @typedef {object} Services
 * @property {{serverUrl: string, mapboxToken?: string, deviceName: string, appVersion: string}} config
 * @property {{getNow(): Date, getTimeZone(): string}} clock
 * @property {KeyValueStorage} secureStorage Holds the session.
 * @property {KeyValueStorage & {getAllKeys(): Promise<string[]>, multiSet(pairs: string[][]): Promise<void>}} storage
 *   Holds the cache, drafts and outbox.
 * @property {{subscribe(listener: (isOnline: boolean) => void): () => void}} network
 * @property {(url: string) => WebSocket} createSocket
 * @property {() => Promise<void>} openSettings Opens the app's page in the system settings.
 * @property {{playSelection(): void, playSuccess(): void}} haptics
 * @property {SharingService} sharing
 * @property {FileService} files
 * @property {{pickFromLibrary({limit, allowsVideos}), takePhoto(), recoverAssets()}} picker
 *   Each resolves to the assets that utils/media/localFiles describes.
 * @property {{compressPhoto(uri), capturePoster(videoUri)}} images Each resolves to `{uri, width, height}`.
 * @property {{canListDay: boolean, listDayItems(date), loadAsset(item), save(uri)}} gallery
 * @property {{get(name), request(name)}} permissions Each resolves to `{granted, canAskAgain}`.
 * @property {{getPosition(): Promise<{lat: number, lng: number}>}} location
 * @property {(viewRef: object) => Promise<string>} captureView Resolves to the URI of a PNG.
 * @property {Function} MapFrame A component of `{html, onMessage, onFailure}` whose ref has `postMessage`.
 * @property {{pickFile(maxBytes: number): Promise<{bytes: ArrayBuffer | null} | null>}} calendarFiles
 *   Resolves to null when cancelled; `bytes` is null for a file over `maxBytes`.
 * @property {PushService} push
 * @property {SubscriptionService} [subscription] Without it, nothing offers a purchase.
 * @property {WidgetService} widget
 * @property {AppLockService} appLock
 * @property {{reportError(error: Error): void}} crashReports
 */

/**
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {object} SharingService
 * @property {(text: string) => Promise<void>} shareText
 * @property {(uri: string, mimeType: string) => Promise<void>} shareFile
 * @property {(file: {name: string, text: string, mimeType: string}) => Promise<void>} shareTextFile
 */

/**
 * `file` is a JSON descriptor of a durable local file.
 *
 * @typedef {object} FileService
 * @property {(uri: string, name: string) => Promise<void>} store
 * @property {(file: object) => string} getUri
 * @property {(file: object, request: {url, headers, onProgress, signal}) => Promise<{status: number, body: string}>} upload
 *   Resolves for every HTTP status and rejects when no response arrives.
 * @property {(file: object) => Promise<void>} remove
 * @property {() => Promise<string[]>} listNames Lists the durable files of every user.
 * @property {(uri: string) => Promise<void>} removeTemporary Deletes the picker's copy of an asset.
 */

/**
 * @typedef {object} PushService
 * @property {() => Promise<{granted: boolean, token: string | null}>} register Asks for permission.
 * @property {(time: string | null) => Promise<boolean>} schedule Sets the daily reminder to "HH:mm", or
 *   cancels it with null. Never prompts; resolves to whether notifications are permitted.
 * @property {(listener: (notification: {wasTapped: boolean}) => void) => () => void} onReceive
 */

/**
 * Each method resolves to the status of this user's own purchase. The server holds the couple's.
 *
 * @typedef {{premiumUntil: string | null}} PurchaseStatus
 * @typedef {object} SubscriptionService
 * @property {() => Promise<PurchaseStatus>} getStatus
 * @property {() => Promise<PurchaseStatus>} purchase Rejects with a message for the user.
 * @property {() => Promise<PurchaseStatus>} restore
 */

/**
 * @typedef {object} WidgetService
 * @property {(content: {svg: string}) => Promise<void>} update
 * @property {() => Promise<void>} clear
 * @property {(listener: () => void) => () => void} onTap Reports taps that the widget cannot send itself.
 */

/**
 * @typedef {object} AppLockService
 * @property {() => Promise<boolean>} isAvailable Whether the phone has a passcode or biometrics.
 * @property {() => Promise<boolean>} authenticate
 */

export const ServicesContext = createContext(null);

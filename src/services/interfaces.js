/**
 * The device capabilities and vendor interfaces that an entry point passes to `App`.
 * A method fails by rejecting with an `AppError` (functions/domain/AppError.js); a cancellation resolves null.
 *
 * @typedef {object} Services
 * @property {{ auth: object, firestore: object, firestoreLite: object, functions: object }} firebase
 * @property {{ getItem, setItem, removeItem, getAllKeys, multiRemove }} storage AsyncStorage.
 * @property {GoogleSignIn} googleSignIn
 * @property {{ subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe }} network
 *   Calls the listener with the current state, then on every change.
 * @property {Location} location
 * @property {Camera} camera
 * @property {MediaFiles} mediaFiles
 * @property {LocalNotifications} localNotifications
 * @property {ShareSheet} shareSheet
 * @property {{ addEvent: (event: CalendarEvent) => Promise<boolean> }} calendar
 *   Opens the system's event editor; resolves false when the user cancels.
 * @property {ExternalLinks} externalLinks
 * @property {{ play: (kind: 'selection'|'impact'|'success'|'error') => void }} haptics
 * @property {{ activate: () => Unsubscribe }} keepAwake
 * @property {{ hide: () => void }} splashScreen
 * @property {{ reportError: (error: Error) => void }} crashReporter
 * @property {Views} views
 * @property {MediaStore} [mediaStore] Absent until a vendor is connected.
 * @property {PushService} [pushService] Absent until a vendor is connected.
 * @property {LiveVideo} [liveVideo] Absent until a vendor is connected.
 *
 * @typedef {() => void} Unsubscribe
 * @typedef {{ lat: number, lng: number }} Position
 * @typedef {{ lat: number, lng: number, latDelta: number, lngDelta: number }} Viewport
 * @typedef {{ title: string, startTime: number, endTime: number, timeZone: string, location: string, notes: string }} CalendarEvent
 * @typedef {{ uri: string, mediaType: 'photo'|'video', byteCount: number, durationSeconds?: number }} MediaFile
 * @typedef {{ id: string, title: string, body: string, path: string }} Message
 *   `path` is a deep link path such as `/matches/abc`. Messages with the same `id` display once.
 *   A pushed message also has `recipientId`, the account that it was sent to.
 *   `supersededId`, if set, names a scheduled message that displaying this one cancels.
 *
 * @typedef {object} GoogleSignIn
 * @property {() => Promise<string|null>} requestIdToken Rejects with reason `offline` without a network.
 * @property {() => Promise<void>} signOut
 *
 * @typedef {object} Location
 * @property {() => Promise<boolean>} requestPermission Foreground only.
 * @property {() => Promise<Position>} getPosition
 *   Rejects with reason `locationDenied` or `locationUnavailable`.
 *
 * @typedef {object} Camera
 * @property {(options: { withMicrophone: boolean }) => Promise<boolean>} requestPermission
 * @property {Function} CameraView Props: `style`, `facing` ('front'|'back'), `isActive`, `onError`
 *   and a `ref` with `takePhoto(): Promise<MediaFile>`, `recordVideo({ maxDurationSeconds }):
 *   Promise<MediaFile>` (resolves when the recording ends) and `stopRecording()`.
 *
 * @typedef {object} MediaFiles
 * @property {(options: { mediaType: 'photo'|'mixed' }) => Promise<MediaFile|null>} pick
 * @property {(file: MediaFile) => Promise<MediaFile>} compress Also removes location metadata.
 * @property {(file: MediaFile) => Promise<MediaFile>} persist Copies the file to durable storage.
 *   For a file already there it resolves the current URI, which an iOS update can change.
 * @property {(file: MediaFile) => Promise<void>} remove Deletes a persisted file.
 * @property {() => Promise<void>} removeAll Deletes every persisted file.
 *
 * @typedef {object} LocalNotifications
 * @property {() => Promise<boolean>} requestPermission
 * @property {() => Promise<boolean>} hasPermission
 * @property {(message: Message) => Promise<void>} display
 * @property {(message: Message, time: number) => Promise<void>} schedule Replaces the same `id`.
 * @property {() => Promise<string[]>} getScheduledIds
 * @property {(id: string) => Promise<void>} cancel
 * @property {() => Promise<void>} cancelAll
 * @property {() => Promise<string|null>} getInitialPath Path of the notification that launched the app.
 * @property {(listener: (path: string) => void) => Unsubscribe} onPress
 *
 * @typedef {object} ShareSheet
 * @property {(message: string) => Promise<void>} shareText
 * @property {(viewRef: { current: object }) => Promise<void>} shareView Shares the view as a PNG.
 * @property {(file: { fileName: string, mimeType: string, text: string }) => Promise<void>} shareFile
 *
 * @typedef {object} ExternalLinks
 * @property {(url: string) => Promise<void>} openUrl Accepts https URLs only.
 * @property {(destination: Position) => Promise<void>} openDirections
 * @property {() => Promise<void>} openSettings
 *
 * @typedef {object} Views
 * @property {Function} MapView Props: `style`, `initialViewport`, `isDark`, `onViewportChange(viewport)`
 *   (after a gesture ends), `onPress(position)`, `circle` ({ lat, lng, radiusKm, strokeColor,
 *   fillColor }), `markers` ([{ id, lat, lng, label, onPress, element }], centered on their
 *   position; a marker whose `element` changes takes a new `id`), `isInteractive` (default true)
 *   and a `ref` with `animateToViewport(viewport)`.
 * @property {Function} DateTimePicker Modal, open while mounted. Props: `mode` ('date'|'time'),
 *   `value` (Date), `minimumDate`, `maximumDate`, `language`, `isDark`, `confirmLabel`,
 *   `cancelLabel`, `onConfirm(date)`, `onCancel()`.
 * @property {Function} Skeleton Props: `backgroundColor`, `highlightColor`, `isAnimated` and
 *   `children`, a tree of plain `View` elements whose leaves are drawn as placeholders.
 * @property {Function} VideoPlayer Props: `style`, `uri`, `isPaused`, `isMuted`, `isLooping`,
 *   `contentFit` ('cover'|'contain'), `onLoad({ durationSeconds })`, `onEnd()`, `onError()`.
 *
 * @typedef {object} MediaStore
 * @property {(file: MediaFile & { path: string }, onProgress: (ratio: number) => void) => Promise<string>} upload
 *   Stores the file at `path`, `<uploader id>/<file id>`, and resolves a URL that ends with it.
 *   Rejects with reason `uploadFailed` or `uploadRefused`.
 * @property {(url: string) => Promise<void>} remove
 *
 * @typedef {object} PushService
 * @property {() => Promise<string>} register Resolves this device's token.
 * @property {(listener: (message: Message) => void) => Unsubscribe} onMessage
 *
 * @typedef {object} LiveVideo
 * @property {(channelName: string) => Promise<LiveStream>} publish
 * @property {(channelName: string) => Promise<LiveStream>} watch
 *
 * @typedef {object} LiveStream
 * @property {Function} VideoView Props: `style` and, for a published stream, `facing`.
 * @property {(listener: () => void) => Unsubscribe} onDrop A dropped stream is closed; call
 *   `publish` or `watch` again, which reject with reason `streamUnavailable` until it is back.
 * @property {() => void} close
 */
export {};

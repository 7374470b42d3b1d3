/** What a picker, the scanner or a recorder returns. The system may delete it at any time. */
export type TemporaryFile = {
  uri: string;
  name: string;
  mime: string;
  sizeBytes?: number;
  width?: number;
  height?: number;
};

/**
 * A file in the app's private storage. It is plain JSON and stays valid across restarts: `path` is relative,
 * because iOS moves the app's directory at each update.
 */
export type LocalFile = { path: string; name: string; mime: string; sizeBytes: number };

export type TransferOptions = {
  signal?: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress?: (progress: number) => void;
};

export type DownloadRequest = TransferOptions & { url: string; accessToken: string; path: string };

/** Paths under `unsent/` are durable. The system may evict those under `downloads/`. */
export type FileStore = {
  /** Takes over the temporary file at `sourceUri`. */
  importFile: (sourceUri: string, path: string) => Promise<void>;
  writeBase64: (path: string, content: string) => Promise<void>;
  readBase64: (path: string) => Promise<string>;
  /** Null if there is no such file. */
  getSize: (path: string) => Promise<number | null>;
  /** For image, PDF and audio views. Valid until the app restarts. */
  getUri: (path: string) => Promise<string>;
  /** The value that this platform's FormData takes for the file. */
  createFormPart: (file: LocalFile) => Promise<Blob>;
  /** Returns the HTTP status. The file exists afterwards only if it is complete. */
  download: (request: DownloadRequest) => Promise<number>;
  deleteDirectory: (path: string) => Promise<void>;
  /** Opens the file in another app, or offers to share it if none can. */
  openFile: (file: LocalFile) => Promise<void>;
  shareFile: (file: LocalFile) => Promise<void>;
};

/** Each returns an empty list if the user cancels. Photos have a longest edge of at most 2048 pixels. */
export type Pickers = {
  /** Needs the camera permission. */
  takePhoto: () => Promise<TemporaryFile[]>;
  pickPhotos: (maxCount: number) => Promise<TemporaryFile[]>;
  pickFiles: (options: { allowsMultiple: boolean }) => Promise<TemporaryFile[]>;
};

export type PermissionName = 'camera' | 'microphone';

/** `denied` can be asked again, and `blocked` changes only in Settings. Android's `check` reports both as `denied`. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export type Permissions = {
  check: (name: PermissionName) => Promise<PermissionStatus>;
  request: (name: PermissionName) => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
};

export type RecordingListeners = {
  /** About ten times a second. `decibels` is relative to full scale, so at most 0. */
  onLevel: (decibels: number, elapsedMs: number) => void;
  /** The system took the microphone. `stop` still returns what was recorded. */
  onInterruption: () => void;
};

export type AudioRecorder = {
  start: (listeners: RecordingListeners) => Promise<void>;
  stop: () => Promise<TemporaryFile>;
};

export type PlaybackOptions = {
  positionMs: number;
  speed: number;
  onProgress: (positionMs: number) => void;
  onEnd: () => void;
};

/** Plays one file at a time. `seek` and `setSpeed` are valid only while it plays. */
export type AudioPlayer = {
  play: (uri: string, options: PlaybackOptions) => Promise<void>;
  seek: (positionMs: number) => Promise<void>;
  setSpeed: (speed: number) => Promise<void>;
  stop: () => Promise<void>;
};

export type MediaServices = {
  files: FileStore;
  pickers: Pickers;
  permissions: Permissions;
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
};

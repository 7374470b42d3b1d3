/**
 * `contents` maps a path or a temporary URI to its text, and `remoteFiles` a server path such as
 * `/attachments/1` to its text. A download of any other path answers 404.
 */
function createFakeFileStore() {
  const contents = new Map();
  const remoteFiles = new Map();
  return {
    contents,
    remoteFiles,
    importFile: async (sourceUri, path) => void contents.set(path, contents.get(sourceUri) ?? 'content'),
    writeBase64: async (path, content) => void contents.set(path, atob(content)),
    readBase64: async path => btoa(contents.get(path)),
    getSize: async path => contents.get(path)?.length ?? null,
    getUri: async path => `file:///${path}`,
    createFormPart: async file => new Blob([contents.get(file.path)], { type: file.mime }),
    download: jest.fn(async ({ url, path }) => {
      const content = remoteFiles.get(new URL(url).pathname);
      if (content === undefined) {
        return 404;
      }
      contents.set(path, content);
      return 200;
    }),
    async deleteDirectory(directory) {
      [...contents.keys()]
        .filter(path => path.startsWith(`${directory}/`))
        .forEach(path => contents.delete(path));
    },
    openFile: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
  };
}

/** Set `statuses.camera = 'blocked'` to refuse a permission. */
function createFakePermissions() {
  const statuses = { camera: 'granted', microphone: 'granted' };
  return {
    statuses,
    check: async name => statuses[name],
    request: jest.fn(async name => statuses[name]),
    openSettings: jest.fn(async () => {}),
  };
}

export function buildTemporaryFile(name = 'notes.txt', mime = 'text/plain') {
  return { uri: `file:///temporary/${name}`, name, mime };
}

export function createFakeMediaServices() {
  return {
    files: createFakeFileStore(),
    pickers: {
      takePhoto: jest.fn(async () => []),
      pickPhotos: jest.fn(async () => []),
      pickFiles: jest.fn(async () => []),
    },
    permissions: createFakePermissions(),
    audioRecorder: {
      start: jest.fn(async () => {}),
      stop: jest.fn(async () => buildTemporaryFile('voice-note.m4a', 'audio/mp4')),
    },
    audioPlayer: {
      play: jest.fn(async () => {}),
      seek: jest.fn(async () => {}),
      setSpeed: jest.fn(async () => {}),
      stop: jest.fn(async () => {}),
    },
  };
}

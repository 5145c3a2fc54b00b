export const en = {
  storageFull: 'Not saved: the storage is full. Free some space and try again.',
  writeFailed: 'Not saved. Your earlier data is intact. Check the free space and try again.',
  settings: {
    damaged:
      'Your settings could not be read, so the defaults apply. The stored file is untouched.',
    newerVersion:
      'Your settings come from a newer version of the app, so the defaults apply. Update the app to get them back.',
  },
  unreadable: {
    damaged:
      'Saved items that are damaged and not shown: {{itemCount}}. Their files are untouched.',
    newerVersion:
      'Saved items from a newer version of the app: {{itemCount}}. Update the app to open them.',
  },
  screenFailed: {
    title: 'This screen stopped working',
    message: 'Your saved data is safe.',
    action: 'Back to the Analyzer',
  },
  startupFailed:
    'The app could not start. Close it and open it again. In a browser, use HTTPS or localhost and allow site data.',
};

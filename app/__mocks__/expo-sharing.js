import { File } from 'expo-file-system';

/** What each share sheet was handed: `{ uri, mimeType, bytes }`. */
export const sharedFiles = [];

let sheetOpen = false;

// Like the real sheet, it resolves with nothing whether the user saved or canceled.
export async function shareAsync(uri, { mimeType } = {}) {
  if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
  if (sheetOpen) throw new Error('Another share request is being processed now');
  sheetOpen = true;
  try {
    sharedFiles.push({ uri, mimeType, bytes: await new File(uri).bytes() });
  } finally {
    sheetOpen = false;
  }
}

const VIEWERS = {
  'application/pdf': 'pdf',
  'image/jpeg': 'image',
  'image/png': 'image',
  'image/gif': 'image',
  'image/webp': 'image',
};

/** 'pdf', 'image', or 'none' for a file that can only be saved. */
export const viewerFor = (mimeType) => VIEWERS[mimeType] ?? 'none';

import path from 'node:path';

const MAX_STEM_LENGTH = 120;
const MAX_EXTENSION_LENGTH = 12;

// Separators, what Windows forbids, and invisible marks that can disguise an extension.
const UNSAFE = /[<>:"/\\|?*\p{Cc}\p{Cf}\p{Cs}]/gu;

const cut = (text, length) => [...text].slice(0, length).join('');

/** A name that is safe to show, to put in a header, and to save under on any system. */
export function safeFileName(name) {
  const cleaned = (name ?? '').normalize('NFC').replace(UNSAFE, '_').trim().replace(/^\.+/, '');
  const { name: stem, ext } = path.posix.parse(cleaned);
  return (cut(stem, MAX_STEM_LENGTH) || 'file') + cut(ext, MAX_EXTENSION_LENGTH);
}

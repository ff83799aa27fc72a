// Path separators, what Windows and FAT cards refuse, and invisible marks that can disguise
// an extension.
const UNSAFE =
  // eslint-disable-next-line no-control-regex
  /[/\\:*?"<>|\u0000-\u001f\u007f-\u009f\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const EXTENSION = /\.[a-z0-9]{1,8}$/i;

// Sixty characters of any script fit the 255 bytes that file systems allow.
const STEM_LENGTH = 60;

/** A name that people typed, as one plain file name that keeps its extension. */
export function safeFileName(name) {
  const plain = (name ?? '').normalize('NFC').replace(UNSAFE, '_').trim();
  const extension = EXTENSION.exec(plain)?.[0] ?? '';
  const stem = plain.slice(0, plain.length - extension.length).replace(/^[.\s]+|[.\s]+$/g, '');
  return `${[...stem].slice(0, STEM_LENGTH).join('') || 'file'}${extension}`;
}

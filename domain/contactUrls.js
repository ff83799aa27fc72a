const EXTENSION = /(?:ext\.?|x|#)\s*(\d+)\s*$/i;

/** Keeps only what a dialler should get. An extension is dialled after a pause. */
export function callUrl(phone) {
  const extension = EXTENSION.exec(phone)?.[1];
  const number = phone.replace(EXTENSION, '').replace(/[^\d+]/g, '');
  return `tel:${number}${extension ? `,${extension}` : ''}`;
}

export const mailUrl = (email, subject) =>
  `mailto:${encodeURIComponent(email).replace('%40', '@')}?subject=${encodeURIComponent(subject)}`;

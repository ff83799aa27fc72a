/** A plain-text mail body. Each part is a line or a list of lines; empty ones are left out. */
export const paragraphs = (...parts) =>
  `${parts
    .map((part) => [part].flat().filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n')}\n`;

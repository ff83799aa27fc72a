const FORMAT = 1;

export const encode = (value) => JSON.stringify({ format: FORMAT, value });

/** Null for text that is missing, damaged, or in a format that this version doesn't know. */
export function decode(text) {
  try {
    const { format, value } = JSON.parse(text);
    return format === FORMAT ? value : null;
  } catch {
    return null;
  }
}

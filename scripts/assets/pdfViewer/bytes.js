export function fromBase64(text) {
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/** Hands pdf.js the decoders, fonts and character maps that the build put into this page. */
export class BundledData {
  async fetch({ filename }) {
    const block = document.getElementById(filename);
    if (!block) throw new Error(`${filename} is not bundled`);
    return fromBase64(block.textContent);
  }
}

import { isAscii, isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';

// chardet alone takes English prose in UTF-8 for Latin-1, and would garble the one "Núñez" in it.
const encodingOf = (bytes) => (isUtf8(bytes) ? 'utf8' : chardet.detect(bytes));

/** Turns a stream of bytes into text. The first chunk that is not plain ASCII sets the encoding. */
export async function* decodeText(chunks) {
  let decoder;
  for await (const chunk of chunks) {
    if (!isAscii(chunk)) decoder ??= iconv.getDecoder(encodingOf(chunk));
    yield decoder ? decoder.write(chunk) : chunk.toString();
  }
}

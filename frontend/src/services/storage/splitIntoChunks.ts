/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays under 500 kB. */
const MAX_CHUNK_LENGTH = 160_000;

const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/** Never splits a surrogate pair: native storage would replace each half with U+FFFD. */
export function splitIntoChunks(
  text: string,
  maxLength = MAX_CHUNK_LENGTH,
): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const lastCodePoint = text.codePointAt(startIndex + maxLength - 1) ?? 0;
    const length =
      lastCodePoint > MAX_SINGLE_UNIT_CODE_POINT ? maxLength - 1 : maxLength;
    chunks.push(text.slice(startIndex, startIndex + length));
    startIndex += length;
  }
  return chunks;
}

// Unlike the codec of @scure/base, TextEncoder accepts a lone surrogate, which a
// text field's length limit can leave at the end of a text.
const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });

export function encodeUtf8(text) {
  return textEncoder.encode(text);
}

export function decodeUtf8(bytes) {
  return textDecoder.decode(bytes);
}

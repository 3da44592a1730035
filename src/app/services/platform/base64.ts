/** A call takes only so many arguments. */
const BYTES_PER_CALL = 8192;

export function toBase64(bytes: ArrayBuffer): string {
  let text = '';
  for (let at = 0; at < bytes.byteLength; at += BYTES_PER_CALL) {
    const part = new Uint8Array(bytes).subarray(at, at + BYTES_PER_CALL);
    text += Reflect.apply(String.fromCharCode, null, part) as string;
  }
  return btoa(text);
}

export function fromBase64(base64: string): ArrayBuffer {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let i = 0; i < text.length; i++) bytes[i] = text.charCodeAt(i);
  return bytes.buffer;
}

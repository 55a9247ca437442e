export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns the value of a binary-coded decimal byte, or null when a nibble is above 9. */
export function decodeBcd(byte: number): number | null {
  const tens = byte >> 4;
  const units = byte & 0x0f;
  return tens <= 9 && units <= 9 ? tens * 10 + units : null;
}

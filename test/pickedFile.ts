/** What the document picker returns for a file with this text or these bytes. */
export function createPickedFile(content, name = 'productos.csv') {
  const bytes = Uint8Array.from(Buffer.from(content));
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

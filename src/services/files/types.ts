export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileService {
  /** Opens the document picker. Resolves with undefined when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
}

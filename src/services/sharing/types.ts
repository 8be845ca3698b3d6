export interface PrintableDocument {
  html: string;
  /** The page size in points. The default is US Letter. */
  widthPoints?: number;
  heightPoints?: number;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface SharingService {
  /** Opens the share sheet. Resolves with false when the user dismisses it, which only iOS reports. */
  shareText(text: string): Promise<boolean>;
  shareFile(file: SharedFile): Promise<void>;
  sharePdf(document: PrintableDocument & { fileName: string }): Promise<void>;
  print(document: PrintableDocument): Promise<void>;
  /** Opens a web, WhatsApp or mail link. */
  openUrl(url: string): Promise<void>;
}

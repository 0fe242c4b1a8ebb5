export interface SharedFile {
  filename: string;
  mimeType: string;
  content: ArrayBuffer;
}

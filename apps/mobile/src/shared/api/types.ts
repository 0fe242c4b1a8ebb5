/** A local file to send as the `file` part of a multipart request. */
export interface UploadFile {
  uri: string;
  name: string;
  type: string;
}

import type { UploadFile } from './types';

export function appendFile(form: FormData, file: UploadFile): Promise<void> {
  // React Native's FormData takes a `{ uri, name, type }` descriptor where the DOM takes a Blob.
  form.append('file', { uri: file.uri, name: file.name, type: file.type } as unknown as Blob);
  return Promise.resolve();
}

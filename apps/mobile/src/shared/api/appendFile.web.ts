import type { UploadFile } from './types';

export async function appendFile(form: FormData, file: UploadFile): Promise<void> {
  const response = await fetch(file.uri);
  form.append('file', await response.blob(), file.name);
}

// A browser holds captured files in memory until their object URLs are revoked.
const objectUrls = new Set<string>();

export function adoptTemporaryFile(uri: string): Promise<string> {
  objectUrls.add(uri);
  return Promise.resolve(uri);
}

export function writeTemporaryVideo(content: ArrayBuffer): string {
  const uri = URL.createObjectURL(new Blob([content]));
  objectUrls.add(uri);
  return uri;
}

export function deleteTemporaryFiles(): void {
  for (const uri of objectUrls) URL.revokeObjectURL(uri);
  objectUrls.clear();
}

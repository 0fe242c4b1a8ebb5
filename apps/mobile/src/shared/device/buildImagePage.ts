/** Builds a printable page that holds one image, at most as wide as a shipping label. */
export function buildImagePage(dataUri: string): string {
  return `<!doctype html><img alt="" style="width: 100mm; max-width: 100%" src="${dataUri}">`;
}

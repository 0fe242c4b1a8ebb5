/** Phones decode QR codes natively. The browser version loads a decoder. */
export function prepareDecoder(): Promise<void> {
  return Promise.resolve();
}

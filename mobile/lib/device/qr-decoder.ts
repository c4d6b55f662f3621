/** Phones decode QR codes natively, so there is nothing to load. */
export function prepareQrDecoder(): Promise<void> {
  return Promise.resolve();
}

/** React Native's FormData streams a file from disk when it is given this in place of a Blob. */
export function formPart(uri: string, type: string): Promise<Blob> {
  return Promise.resolve({ uri, type, name: 'upload' } as unknown as Blob);
}

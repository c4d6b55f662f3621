export async function formPart(uri: string, _type: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

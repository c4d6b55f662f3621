import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

/** Offers the file through the share sheet, from where it can be saved or sent. */
export async function saveJsonFile(name: string, json: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(json);
  await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

import * as Sharing from 'expo-sharing';
import type { RefObject } from 'react';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

/** The view must be laid out, with `collapsable={false}`. */
export async function shareView(view: RefObject<View | null>, name: string): Promise<void> {
  const path = await captureRef(view, { format: 'png', result: 'tmpfile', fileName: name });
  const uri = path.startsWith('file://') ? path : `file://${path}`;
  await Sharing.shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
}

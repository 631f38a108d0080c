import { Linking, Platform, Share } from 'react-native';

/** Desktop browsers have no share sheet, so there the text is copied. */
export async function shareMessage(message: string): Promise<'shared' | 'copied'> {
  if (Platform.OS === 'web' && !navigator.share) {
    await navigator.clipboard.writeText(message);
    return 'copied';
  }
  await Share.share({ message }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}

/** Rejects on a phone without WhatsApp. */
export async function sendToWhatsApp(message: string): Promise<void> {
  await Linking.openURL(`whatsapp://send?text=${encodeURIComponent(message)}`);
}

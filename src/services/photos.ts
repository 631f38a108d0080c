import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { discardFiles } from './discard-files';
import { readText, writeBase64, writeText } from './files';
import { newId } from './ids';

const MAX_WIDTH = 1200;
/** Holds the draft's id while a picker is open, since Android may kill the app then. */
const ASKER_FILE = 'picking-for.txt';

export type PhotoResult = { photo: string } | 'denied' | 'cancelled';

/** Re-encoding drops the GPS tags, and moves the picture out of the cache, where the picker leaves it. */
async function keep({ uri, width }: ImagePicker.ImagePickerAsset): Promise<string> {
  const image = await ImageManipulator.manipulate(uri)
    .resize({ width: Math.min(width || MAX_WIDTH, MAX_WIDTH) })
    .renderAsync();
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
  if (!base64) throw new Error('The photo could not be encoded');
  const name = `photo-${newId()}.jpg`;
  await writeBase64(name, base64);
  return name;
}

/** The gallery is the system's own picker, which needs no permission. */
export async function takePhoto(from: 'camera' | 'gallery', draftId: string): Promise<PhotoResult> {
  if (from === 'camera' && (await ImagePicker.requestCameraPermissionsAsync()).status !== 'granted') return 'denied';
  const launch = from === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  if (Platform.OS === 'android') await writeText(ASKER_FILE, draftId).catch(() => undefined);
  const { assets } = await launch({ mediaTypes: 'images' }).finally(() => discardFiles([ASKER_FILE]));
  return assets?.[0] ? { photo: await keep(assets[0]) } : 'cancelled';
}

/** The photo that was being taken for this draft when Android killed the app, if there is one. */
export async function recoverPhoto(draftId: string): Promise<string | null> {
  if (Platform.OS !== 'android' || (await readText(ASKER_FILE).catch(() => null)) !== draftId) return null;
  await discardFiles([ASKER_FILE]);
  const result = await ImagePicker.getPendingResultAsync();
  const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
  return asset ? keep(asset) : null;
}

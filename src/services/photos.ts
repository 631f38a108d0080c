import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { writeBase64 } from './files';
import { newId } from './ids';

const MAX_WIDTH = 1200;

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
export async function takePhoto(from: 'camera' | 'gallery'): Promise<PhotoResult> {
  if (from === 'camera' && (await ImagePicker.requestCameraPermissionsAsync()).status !== 'granted') return 'denied';
  const launch = from === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const [asset] = (await launch({ mediaTypes: 'images' })).assets ?? [];
  return asset ? { photo: await keep(asset) } : 'cancelled';
}

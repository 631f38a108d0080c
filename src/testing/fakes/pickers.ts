import { files } from './file-system';

/** What the image manipulator makes of any photo. */
export const REENCODED_PHOTO = Buffer.from('a photo without its GPS tags');

export const pickers = {
  cameraAnswer: 'granted',
  cameraOpened: 0,
  /** The camera stays open and never answers. */
  cameraHangs: false,
  /** The text of the file that the cook picks, or null to cancel. */
  document: null as string | null,

  reset() {
    Object.assign(pickers, { cameraAnswer: 'granted', cameraOpened: 0, cameraHangs: false, document: null });
  },
};

function cached(name: string, content: string) {
  const uri = `file:///cache/${name}`;
  files.byUri.set(uri, Buffer.from(content));
  return { uri, size: Buffer.byteLength(content) };
}

export const requestCameraPermissionsAsync = async () => ({ status: pickers.cameraAnswer });

export const launchImageLibraryAsync = async () => ({
  assets: [{ ...cached('picked.jpg', 'a photo with GPS tags'), width: 4000 }],
});

export function launchCameraAsync() {
  pickers.cameraOpened++;
  return pickers.cameraHangs ? new Promise(() => {}) : launchImageLibraryAsync();
}

/** Android hands over what a camera that outlived the app took. */
export const getPendingResultAsync = async () => (pickers.cameraHangs ? launchImageLibraryAsync() : null);

export const getDocumentAsync = async () => ({
  assets: pickers.document === null ? null : [cached('picked.json', pickers.document)],
});

export const SaveFormat = { JPEG: 'jpeg' };

const image = { saveAsync: async () => ({ base64: REENCODED_PHOTO.toString('base64') }) };
export const ImageManipulator = { manipulate: () => ({ resize: () => ({ renderAsync: async () => image }) }) };

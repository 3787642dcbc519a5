import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const MAX_PHOTO_SIDE = 1600;
const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';

/** `uri` is a JPEG in the app's cache, at most MAX_PHOTO_SIDE pixels on its longer side. */
export type PhotoResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'cameraDenied' };

export interface Photos {
  pickPhoto: (source: PhotoSource) => Promise<PhotoResult>;
  /** Returns the photo that was being picked when Android stopped the app to free memory, if any. */
  recoverPhoto: () => Promise<PhotoResult>;
}

/** Re-encoding also drops the photo's metadata, such as its location. */
async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size, because the picker can report 0 or the size before the EXIF rotation.
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_PHOTO_SIDE) {
    context.resize(width >= height ? { width: MAX_PHOTO_SIDE } : { height: MAX_PHOTO_SIDE });
  }
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

async function readPickerResult(result: ImagePicker.ImagePickerResult): Promise<PhotoResult> {
  const [asset] = result.assets ?? [];
  return asset
    ? { status: 'picked', uri: await compressPhoto(asset.uri) }
    : { status: 'cancelled' };
}

export function createDevicePhotos(): Photos {
  return {
    async pickPhoto(source) {
      // The system's library picker needs no permission.
      if (source === 'library')
        return readPickerResult(await ImagePicker.launchImageLibraryAsync());
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      return granted
        ? readPickerResult(await ImagePicker.launchCameraAsync())
        : { status: 'cameraDenied' };
    },
    async recoverPhoto() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? readPickerResult(result) : { status: 'cancelled' };
    },
  };
}

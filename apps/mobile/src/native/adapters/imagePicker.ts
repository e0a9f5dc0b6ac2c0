import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';

import type { ImagePicker, PickedPhoto } from '../photos';

// The bounds keep an upright 12-megapixel photo and a long scrolling screenshot at full resolution.
// Their product is below LIMITS.imagePixels, and a 9:20 photo decodes to less than the 100 MB above
// which Android throws on drawing a bitmap. A quality below 1 makes both platforms re-encode, which
// converts HEIC to JPEG and drops location data.
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 3072,
  maxHeight: 15_000,
  quality: 0.8,
};

function toPickedPhotos({
  assets = [],
  errorCode,
  errorMessage,
}: ImagePickerResponse): PickedPhoto[] {
  if (errorCode) {
    throw new Error(`The image picker failed with ${errorCode}: ${errorMessage ?? 'no message'}`);
  }
  return assets.flatMap(({ uri }) => (uri ? [{ uri }] : []));
}

export const imagePicker: ImagePicker = {
  capturePhoto: async () => toPickedPhotos(await launchCamera(PICKER_OPTIONS)),
  pickPhotos: async maxCount => {
    const response = await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount });
    // The document picker that older Android versions fall back to ignores selectionLimit.
    return toPickedPhotos(response).slice(0, maxCount);
  },
};

import { launchImageLibrary } from 'react-native-image-picker';
import type { ImagePicker } from '../services/device-services';

const MAX_DIMENSION_PIXELS = 2048;

export const imagePicker: ImagePicker = {
  async pickImage() {
    const { assets, didCancel, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_DIMENSION_PIXELS,
      maxHeight: MAX_DIMENSION_PIXELS,
      // The server cannot decode HEIC. With a quality below 1, both platforms re-encode it as JPEG.
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) return null;

    const asset = assets?.[0];
    if (!asset?.uri) {
      throw new Error(`launchImageLibrary failed: ${errorMessage ?? errorCode ?? 'no asset returned'}`);
    }
    // `asset.type` of a re-encoded JPEG is the source's type on Android, and `image/jpg` on iOS.
    const type = asset.type === 'image/png' || asset.type === 'image/gif' ? asset.type : 'image/jpeg';
    return { uri: asset.uri, name: type.replace('/', '.'), type };
  },
};

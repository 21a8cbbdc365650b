import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary, type CameraOptions } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { ImagePicker } from '../types';

// Downscaling on the device keeps a 50-megapixel photo's upload short on a mobile connection.
const OPTIONS: CameraOptions = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

// The iOS library picker reports its result while it is still closing, and iOS refuses to present
// a modal until it has closed. The library has no event for that.
const IOS_DISMISSAL_MS = 600;

export const imagePicker: ImagePicker = {
  async pickImage(source) {
    // On iOS, launchCamera ignores a refused permission and opens a black viewfinder.
    // Android's camera app needs no permission.
    if (Platform.OS === 'ios' && source === 'camera') {
      const permission = await request(PERMISSIONS.IOS.CAMERA);
      if (permission === RESULTS.UNAVAILABLE) {
        return { status: 'failed', reason: 'camera_unavailable' };
      }
      if (permission !== RESULTS.GRANTED) {
        return { status: 'denied' };
      }
    }
    const response = await (source === 'camera' ? launchCamera : launchImageLibrary)(OPTIONS);
    if (Platform.OS === 'ios' && source === 'library') {
      await new Promise<void>(resolve => setTimeout(resolve, IOS_DISMISSAL_MS));
    }
    if (response.didCancel) {
      return { status: 'cancelled' };
    }
    if (response.errorCode === 'permission') {
      return { status: 'denied' };
    }
    const asset = response.assets?.[0];
    if (!asset?.uri) {
      return { status: 'failed', reason: response.errorCode ?? 'others' };
    }
    const image = {
      uri: asset.uri,
      name: asset.fileName ?? 'photo.jpg',
      type: asset.type ?? 'image/jpeg',
    };
    return { status: 'picked', image };
  },
  async createUploadBody(image) {
    const body = new FormData();
    body.append('file', image);
    return body;
  },
};

import * as ImagePicker from 'expo-image-picker';

import type { ImagePickerResult } from '../platform';

const OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  // Keeps a 12-megapixel photo well below the server's 5 MB limit.
  quality: 0.5,
  // Converts HEIC, which the server refuses, to JPEG.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** The system's photo picker needs no permission; the camera does. */
export async function pickImage(source: 'camera' | 'library'): Promise<ImagePickerResult> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker(OPTIONS)).assets?.[0];
  if (!asset) return { status: 'cancelled' };

  // React Native's FormData takes a file as this object, which the DOM types do not describe.
  const file = { uri: asset.uri, name: 'photo', type: asset.mimeType ?? 'image/jpeg' };
  return { status: 'picked', image: { uri: asset.uri, file: file as unknown as Blob } };
}

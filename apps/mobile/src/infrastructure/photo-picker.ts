import { PHOTO_MAX_EDGE } from '@smart-community/core/files/api';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { mayUseCamera } from './camera-permission';

export type PhotoSource = 'camera' | 'library';
/** No URIs means that the person changed their mind. */
export type PickedPhotos = { uris: string[] } | { failure: 'denied' | 'unavailable' };

const shrunk = {
  mediaType: 'photo',
  maxWidth: PHOTO_MAX_EDGE,
  maxHeight: PHOTO_MAX_EDGE,
  quality: 0.8,
} as const;

export async function pickPhotos(source: PhotoSource, limit: number): Promise<PickedPhotos> {
  // The manifest declares the camera, so Android wants the permission even for its own camera app.
  if (source === 'camera' && !(await mayUseCamera())) return { failure: 'denied' };
  const { assets = [], errorCode } = await (source === 'camera'
    ? launchCamera(shrunk)
    : launchImageLibrary({ ...shrunk, selectionLimit: limit, assetRepresentationMode: 'compatible' }));
  if (errorCode) return { failure: errorCode === 'permission' ? 'denied' : 'unavailable' };
  return { uris: assets.flatMap(({ uri }) => uri ?? []).slice(0, limit) };
}

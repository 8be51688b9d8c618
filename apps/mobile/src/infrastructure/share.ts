import { Platform } from 'react-native';
import Share from 'react-native-share';
import { toDataUri } from './data-uri';

/** `copied` and `saved` happen only in a browser, which may have no share sheet. */
export type Shared = 'offered' | 'copied' | 'saved';

export async function shareText(message: string): Promise<Shared> {
  await Share.open({ message, failOnCancel: false });
  return 'offered';
}

async function shareData(dataUri: string, name: string): Promise<Shared> {
  await Share.open({
    url: dataUri,
    type: /^data:([^;,]*)/.exec(dataUri)?.[1],
    // Android adds the extension that belongs to the type.
    filename: Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name,
    useInternalStorage: true,
    failOnCancel: false,
  });
  return 'offered';
}

export const shareImage = shareData;

export async function shareFile(blob: Blob, name: string): Promise<Shared> {
  const dataUri = await toDataUri(blob);
  // The share sheet takes a type's parameters, such as its charset, for part of its name.
  return shareData(dataUri.replace(/^(data:[^;,]*)[^,]*;base64,/, '$1;base64,'), name);
}

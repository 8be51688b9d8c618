import { DIAL_LINK } from '@smart-community/core/directory/entries';
import { Linking } from 'react-native';

/** Opens the phone's dialler. It never asks `canOpenURL` first, which says no on Android phones that can. */
export async function openDialler(link: string): Promise<void> {
  if (!DIAL_LINK.test(link)) throw new Error('Only a phone number can be dialled');
  await Linking.openURL(link);
}

import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Access } from '@smart-community/core/api/route';
import type { Phrase } from '@smart-community/core/phrase';
import type { ComponentType } from 'react';
import type { IconName } from '../components/Icon';
import type { Tone } from '../constants/theme';

/** Each feature adds its screens here, as `Name: params`. A screen gets its params as props. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Screens {}
export type ScreenName = keyof Screens;
export type StackParams = { [Name in ScreenName]: Screens[Name] };

/** Each screen adds the places that it lets other features fill, as `name: props`. */
export interface Slots {
  /** Mounted while someone is signed in, for work that has no screen. */
  background: object;
}

export interface Filler<Props> {
  /** Lower comes first. At a cold start, all but 0 wait for the doors. */
  order: number;
  access: Access;
  Component: ComponentType<Props>;
}

/** A way to a screen that needs no params. It is shown only to those with `access`. */
export interface Entry {
  screen: ScreenName;
  label: Phrase;
  icon: IconName;
  access: Access;
  order: number;
  tone?: Tone;
}

export type ManageGroup = 'doors' | 'people' | 'services' | 'life' | 'devices' | 'community';

/** All that one feature adds to the app. Give `onDemand()` components, so that a cold start loads only Home. */
export interface AppFeature {
  screens?: {
    [Name in ScreenName]?: ComponentType<
      NonNullable<Screens[Name]> extends never ? object : NonNullable<Screens[Name]>
    >;
  };
  tabs?: Entry[];
  homeTiles?: Entry[];
  manageRows?: (Entry & { group: ManageGroup })[];
  profileRows?: Entry[];
  slots?: { [Name in keyof Slots]?: Filler<Slots[Name]> };
}

export function useGo(): NativeStackNavigationProp<StackParams> {
  return useNavigation() as NativeStackNavigationProp<StackParams>;
}

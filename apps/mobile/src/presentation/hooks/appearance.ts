import type { Phrase } from '@smart-community/core/phrase';
import { createContext, use } from 'react';
import type { TextStyle } from 'react-native';
import { typeSize, type Palette } from '../constants/theme';

/** The app's own words in both languages, or somebody's text. */
export type Wording = Phrase | string;

export interface Appearance {
  palette: Palette;
  say(words: Wording): string;
  /** The app's own setting. Text applies the system's by itself. */
  typeScale: number;
  /** `textScale` is the system's and the app's together. With large text, rows should become columns. */
  layout: { isDesk: boolean; isLargeText: boolean; textScale: number };
}

export const AppearanceContext = createContext<Appearance | null>(null);

export function usePalette(): Palette {
  return use(AppearanceContext)!.palette;
}

/** For the props that need a plain string. The kit's components take a `Wording` as it is. */
export function useSay(): Appearance['say'] {
  return use(AppearanceContext)!.say;
}

export function useType(size: keyof typeof typeSize): Required<Pick<TextStyle, 'fontSize' | 'lineHeight'>> {
  const fontSize = typeSize[size] * use(AppearanceContext)!.typeScale;
  return { fontSize, lineHeight: Math.round(fontSize * 1.35) };
}

export function useLayout(): Appearance['layout'] {
  return use(AppearanceContext)!.layout;
}

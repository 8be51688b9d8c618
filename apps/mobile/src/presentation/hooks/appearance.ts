import { say, type Phrase } from '@smart-community/core/phrase';
import { useCallback } from 'react';
import { useColorScheme, useWindowDimensions, type TextStyle } from 'react-native';
import { useSettings } from '../../data/settings';
import { dark, DESK_WIDTH, light, typeSize, type Palette } from '../constants/theme';

/** The app's own words in both languages, or somebody's text. */
export type Wording = Phrase | string;

export function usePalette(): Palette {
  const system = useColorScheme();
  const theme = useSettings(settings => settings.theme);
  return (theme === 'system' ? system : theme) === 'dark' ? dark : light;
}

/** For the props that need a plain string. The kit's components take a `Wording` as it is. */
export function useSay(): (words: Wording) => string {
  const language = useSettings(settings => settings.language);
  return useCallback(words => say(words, language), [language]);
}

export function useType(size: keyof typeof typeSize): Required<Pick<TextStyle, 'fontSize' | 'lineHeight'>> {
  const fontSize = typeSize[size] * useSettings(settings => settings.textScale);
  return { fontSize, lineHeight: Math.round(fontSize * 1.35) };
}

/** `textScale` is the system's and the app's together. With large text, rows should become columns. */
export function useLayout(): { isDesk: boolean; isLargeText: boolean; textScale: number } {
  const { width, fontScale } = useWindowDimensions();
  const textScale = fontScale * useSettings(settings => settings.textScale);
  return { isDesk: width >= DESK_WIDTH, isLargeText: textScale >= 1.4, textScale };
}

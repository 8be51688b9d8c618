import { say } from '@smart-community/core/phrase';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions, View } from 'react-native';
import { useSettings } from '../../data/settings';
import { declareLanguage } from '../../infrastructure/device';
import { dark, DESK_WIDTH, light } from '../constants/theme';
import { AppearanceContext, type Appearance } from '../hooks/appearance';

/** Follows the system and the settings once, at the root, instead of in every piece of text. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const system = useColorScheme();
  const { width, fontScale } = useWindowDimensions();
  const theme = useSettings(settings => settings.theme);
  const language = useSettings(settings => settings.language);
  useEffect(() => declareLanguage(language), [language]);
  const typeScale = useSettings(settings => settings.textScale);
  const palette = (theme === 'system' ? system : theme) === 'dark' ? dark : light;
  const isDesk = width >= DESK_WIDTH;
  const textScale = fontScale * typeScale;
  const appearance = useMemo(
    (): Appearance => ({
      palette,
      say: words => say(words, language),
      typeScale,
      layout: { isDesk, isLargeText: textScale >= 1.4, textScale },
    }),
    [palette, language, typeScale, isDesk, textScale],
  );
  return (
    <AppearanceContext value={appearance}>
      <StatusBar barStyle={palette.isDark ? 'light-content' : 'dark-content'} />
      <View style={{ flex: 1, backgroundColor: palette.page }}>{children}</View>
    </AppearanceContext>
  );
}

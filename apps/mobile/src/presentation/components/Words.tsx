import type { ReactElement } from 'react';
import { Text, type StyleProp, type TextStyle } from 'react-native';
import type { Tone, typeSize } from '../constants/theme';
import { usePalette, useSay, useType, type Wording } from '../hooks/appearance';

interface WordsProps {
  children: Wording;
  size?: keyof typeof typeSize;
  weight?: 'regular' | 'medium' | 'bold';
  tone?: Tone | 'quiet' | 'onInk';
  center?: boolean;
  lines?: number;
  selectable?: boolean;
  role?: 'heading' | 'alert';
  style?: StyleProp<TextStyle>;
}

const weights = { regular: '400', medium: '600', bold: '700' } as const;

const centered: TextStyle = { textAlign: 'center' };

/** All text in the app: in the person's language, the theme's colours and their text size. */
export function Words({
  children,
  size = 'body',
  weight = 'regular',
  tone,
  center,
  lines,
  style,
  ...rest
}: WordsProps): ReactElement {
  const palette = usePalette();
  const color = !tone
    ? palette.text
    : tone === 'quiet' || tone === 'onInk'
      ? palette[tone]
      : palette.tones[tone].ink;
  return (
    <Text
      {...rest}
      numberOfLines={lines}
      style={[
        useType(size),
        { color, fontWeight: weights[weight], flexShrink: 1, maxWidth: '100%' },
        center && centered,
        style,
      ]}
    >
      {useSay()(children)}
    </Text>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, type Tone } from '../constants/theme';
import { usePalette, type Wording } from '../hooks/appearance';
import { Icon, type IconName } from './Icon';
import { Words } from './Words';

export interface TagProps {
  label: Wording;
  tone: Tone;
}

/** A state, in a word or two. */
export function Tag({ label, tone }: TagProps): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: usePalette().tones[tone].tint }]}>
      <Words size="tiny" weight="medium" tone={tone}>
        {label}
      </Words>
    </View>
  );
}

interface CalloutProps {
  words: Wording;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

/** A tinted note that explains, or that reports what went wrong. */
export function Callout({
  words,
  tone = 'brand',
  icon = tone === 'bad' ? 'error' : 'info',
  children,
}: CalloutProps): ReactElement {
  const { tones, tonal } = usePalette();
  return (
    <View style={[styles.callout, { backgroundColor: tone === 'brand' ? tonal : tones[tone].tint }]}>
      <Icon name={icon} color={tones[tone].ink} size={20} />
      <View style={styles.calloutBody}>
        <Words size="small" tone={tone} {...(tone === 'bad' && { role: 'alert' })}>
          {words}
        </Words>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: corner.md, flexShrink: 1 },
  callout: { flexDirection: 'row', gap: space.sm, padding: 12, borderRadius: corner.md },
  calloutBody: { flex: 1, gap: space.xs, alignItems: 'flex-start', justifyContent: 'center' },
});

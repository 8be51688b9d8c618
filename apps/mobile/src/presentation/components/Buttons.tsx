import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, space } from '../constants/theme';
import { useLayout, usePalette, type Wording } from '../hooks/appearance';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

export interface ActionButtonProps {
  label: Wording;
  onPress(): unknown;
  variant?: 'primary' | 'tonal' | 'outline' | 'quiet' | 'danger';
  icon?: IconName;
  /** A pill that hugs its label, for headers and rows. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
}: ActionButtonProps): ReactElement {
  const { tones, onInk, tonal, card } = usePalette();
  const { isLargeText } = useLayout();
  const brand = tones.brand.ink;
  const { color, ...surface } = {
    primary: { color: onInk, backgroundColor: brand },
    tonal: { color: brand, backgroundColor: tonal },
    // With a ground of its own, it stays legible on a tinted note.
    outline: { color: brand, backgroundColor: card, borderColor: brand, borderWidth: 1 },
    quiet: { color: brand, paddingHorizontal: space.sm },
    danger: { color: tones.bad.ink, backgroundColor: tones.bad.tint },
  }[variant];
  return (
    <Tappable {...{ label, onPress, busy }} disabled={disabled || busy} style={style}>
      <View style={[styles.button, compact && styles.compact, surface, disabled && styles.disabled]}>
        {busy ? (
          <ActivityIndicator color={color} aria-hidden />
        ) : (
          icon && !isLargeText && <Icon name={icon} color={color} size={20} />
        )}
        <Words
          weight="medium"
          size={compact && variant === 'quiet' ? 'small' : 'body'}
          center
          style={{ color }}
        >
          {label}
        </Words>
      </View>
    </Tappable>
  );
}

interface IconButtonProps {
  label: Wording;
  icon: IconName;
  onPress(): unknown;
  color?: string;
  /** Draws a dot, for something new behind the button. */
  marked?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, color, marked, ...tappable }: IconButtonProps): ReactElement {
  const { text, edge, card } = usePalette();
  return (
    <Tappable {...tappable} style={styles.iconButton}>
      <Icon name={icon} color={tappable.disabled ? edge : (color ?? text)} size={24} />
      {marked && <View style={[styles.dot, { borderColor: card }]} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.md,
  },
  compact: { minHeight: 44, borderRadius: corner.xl, gap: 6 },
  disabled: { opacity: 0.45 },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
  dot: {
    position: 'absolute',
    top: 8,
    right: 8,
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    backgroundColor: '#EF4444',
  },
});

import { MaterialIcons } from '@react-native-vector-icons/material-icons/static';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { corner, type Tone } from '../constants/theme';
import { usePalette } from '../hooks/appearance';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

/** Decoration only. Whatever it sits in carries the label. */
export function Icon({
  name,
  color,
  size = 22,
}: {
  name: IconName;
  color: string;
  size?: number;
}): ReactElement {
  return <MaterialIcons name={name} color={color} size={size} aria-hidden />;
}

interface IconBadgeProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'round' | 'square';
  solid?: boolean;
}

/** An icon on its tone's tint: round on tiles, a rounded square in rows. */
export function IconBadge({
  name,
  tone = 'brand',
  size = 40,
  shape = 'round',
  solid,
}: IconBadgeProps): ReactElement {
  const { tones, onInk } = usePalette();
  const { ink, tint } = tones[tone];
  const borderRadius = shape === 'round' ? corner.round : corner.md;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius,
        backgroundColor: solid ? ink : tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} color={solid ? onInk : ink} size={Math.round(size * 0.55)} />
    </View>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner } from '../constants/theme';
import { usePalette, useSay, type Wording } from '../hooks/appearance';

/** A bar filled to `part` out of `whole`. */
export function ShareBar({
  label,
  part,
  whole,
}: {
  label: Wording;
  part: number;
  whole: number;
}): ReactElement {
  const { line, tones } = usePalette();
  const width = `${whole > 0 ? Math.min(100, (100 * part) / whole) : 0}%` as const;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={useSay()(label)}
      aria-valuemin={0}
      aria-valuemax={whole}
      aria-valuenow={part}
      style={[styles.bar, { backgroundColor: line }]}
    >
      <View style={[styles.bar, { width, backgroundColor: tones.brand.ink }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: corner.round } });

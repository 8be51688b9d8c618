import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space } from '../constants/theme';
import { usePalette, type Wording } from '../hooks/appearance';
import { Tappable } from './Tappable';
import { Words } from './Words';

export interface Option<Value> {
  value: Value;
  label: Wording;
}

/** Turns a table of names into options. */
export function optionsOf<Value extends string>(names: Record<Value, Wording>): Option<Value>[] {
  return (Object.keys(names) as Value[]).map(value => ({ value, label: names[value] }));
}

interface PillsProps<Value> {
  options: Option<Value>[];
  /** A list makes them checkboxes. `onChange` then names the one that was toggled. */
  value: Value | Value[] | undefined;
  onChange(value: Value): void;
}

/** A filter, or a short choice. */
export function Pills<Value>({ options, value, onChange }: PillsProps<Value>): ReactElement {
  const { card, line, tones } = usePalette();
  const isMany = Array.isArray(value);
  return (
    <View style={styles.pills} role={isMany ? 'group' : 'radiogroup'}>
      {options.map(option => {
        const checked = isMany ? value.includes(option.value) : value === option.value;
        const colors = checked
          ? { backgroundColor: tones.brand.ink, borderColor: tones.brand.ink }
          : { backgroundColor: card, borderColor: line };
        return (
          <Tappable
            key={String(option.value)}
            role={isMany ? 'checkbox' : 'radio'}
            label={option.label}
            checked={checked}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.pill, colors]}>
              <Words size="small" weight="medium" center tone={checked ? 'onInk' : 'quiet'}>
                {option.label}
              </Words>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { justifyContent: 'center', paddingVertical: space.xs, maxWidth: '100%' },
  pill: { paddingHorizontal: 12, paddingVertical: 7, borderRadius: corner.xl, borderWidth: 1 },
});

import { phrase } from '@smart-community/core/phrase';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import Switch from 'react-native-ui-lib/switch';
import { corner, space, TOUCH_TARGET } from '../constants/theme';
import { useLayout, usePalette, useSay, useType, type Wording } from '../hooks/appearance';
import { IconButton } from './Buttons';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

export interface TextBoxProps extends Omit<TextInputProps, 'placeholder'> {
  label: Wording;
  placeholder?: Wording;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export const inputBox = {
  minHeight: 48,
  borderWidth: 1,
  borderRadius: corner.md,
  paddingHorizontal: 12,
  paddingVertical: space.sm,
} as const;

export function TextBox({ label, placeholder, isInvalid, style, ...input }: TextBoxProps): ReactElement {
  const { card, edge, text, quiet, tones } = usePalette();
  const say = useSay();
  const { textScale } = useLayout();
  const colors = { backgroundColor: card, borderColor: isInvalid ? tones.bad.ink : edge, color: text };
  return (
    <TextInput
      {...input}
      aria-label={say(label)}
      placeholder={placeholder && say(placeholder)}
      placeholderTextColor={quiet}
      style={[
        inputBox,
        colors,
        { fontSize: useType('body').fontSize },
        input.multiline && { minHeight: 112 * textScale, textAlignVertical: 'top' },
        style,
      ]}
    />
  );
}

export function SearchBox({
  label,
  value,
  onChange,
}: {
  label: Wording;
  value: string;
  onChange(text: string): void;
}): ReactElement {
  const { quiet } = usePalette();
  return (
    <View style={styles.search}>
      <TextBox
        {...{ label, value }}
        placeholder={label}
        onChangeText={onChange}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={60}
        style={{ paddingLeft: TOUCH_TARGET, paddingRight: value ? TOUCH_TARGET : space.xs }}
      />
      <View style={styles.glass}>
        <Icon name="search" color={quiet} />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close"
            color={quiet}
            label={phrase('Clear the search', '清除搜索')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

export interface ToggleProps {
  label: Wording;
  detail?: Wording | undefined;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so it is easy to hit. */
export function Toggle({ label, detail, value, onChange }: ToggleProps): ReactElement {
  const { tones, edge } = usePalette();
  return (
    <Tappable
      role="switch"
      label={label}
      checked={value}
      onPress={() => onChange(!value)}
      style={styles.toggle}
    >
      <View style={styles.toggleText}>
        <Words weight="medium">{label}</Words>
        {detail ? (
          <Words size="small" tone="quiet">
            {detail}
          </Words>
        ) : null}
      </View>
      <View aria-hidden style={styles.inert}>
        <Switch value={value} onColor={tones.brand.ink} offColor={edge} {...drawnOnly} />
      </View>
    </Tappable>
  );
}

const drawnOnly = { accessible: false, accessibilityRole: 'none', focusable: false } as const;

const styles = StyleSheet.create({
  search: { justifyContent: 'center' },
  glass: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  toggleText: { flex: 1 },
  inert: { pointerEvents: 'none' },
});

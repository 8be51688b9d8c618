import type { ReactElement, ReactNode } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';
import TouchableOpacity from 'react-native-ui-lib/touchableOpacity';
import { TOUCH_TARGET } from '../constants/theme';
import { useSay, type Wording } from '../hooks/appearance';

export interface TappableProps {
  /** What a screen reader says. */
  label: Wording;
  onPress(): unknown;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  checked?: boolean;
  disabled?: boolean;
  busy?: boolean;
  testID?: string | undefined;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** In a browser, Space presses only buttons by itself. */
const pressOnSpace =
  (onPress: () => unknown) =>
  (event: { key: string; repeat: boolean; preventDefault(): void }): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) void onPress();
  };

/** Whatever can be tapped: labelled, large enough for a thumb, and dimmed while pressed. */
export function Tappable({
  label,
  onPress,
  role = 'button',
  checked,
  disabled,
  busy,
  testID,
  style,
  children,
}: TappableProps): ReactElement {
  return (
    <TouchableOpacity
      accessibilityRole={role}
      aria-label={useSay()(label)}
      aria-checked={checked}
      aria-busy={busy}
      disabled={disabled}
      testID={testID}
      activeOpacity={0.6}
      onPress={() => void onPress()}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDownCapture: pressOnSpace(onPress) })}
      style={[{ minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET }, style]}
    >
      {children}
    </TouchableOpacity>
  );
}

import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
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
      style={[{ minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET }, style]}
    >
      {children}
    </TouchableOpacity>
  );
}

import { CODE_LENGTH } from '@smart-community/core/accounts/sign-in';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Words } from '../../components/Words';
import { corner, space } from '../../constants/theme';
import { usePalette, useSay } from '../../hooks/appearance';

/** One box for each digit, over a single input, so that pasting and SMS autofill work. */
export function DigitBoxes({
  value,
  onChange,
}: {
  value: string;
  onChange(digits: string): void;
}): ReactElement {
  const { edge, tones } = usePalette();
  return (
    <View>
      <View style={styles.boxes} aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === value.length
                ? { borderColor: tones.brand.ink, borderWidth: 2 }
                : { borderColor: edge },
            ]}
          >
            <Words size="headline">{value[index] ?? ' '}</Words>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={useSay()(phrase('Six-digit code', '六位验证码'))}
        value={value}
        onChangeText={typed => onChange(typed.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    minHeight: 52,
    borderWidth: 1,
    borderRadius: corner.sm + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS sends no touches to a view that is wholly transparent.
  input: { opacity: 0.02, color: 'transparent' },
});

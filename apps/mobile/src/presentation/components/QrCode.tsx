import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QrSvg from 'react-native-qrcode-svg';
import { corner, light } from '../constants/theme';
import { useSay, type Wording } from '../hooks/appearance';

interface QrCodeProps {
  value: string;
  label: Wording;
  /** Of the whole square, its white margin included. */
  size?: number;
}

/** Always black on white with a wide margin, since many door readers fail on an inverted code. */
export function QrCode({ value, label, size = 264 }: QrCodeProps): ReactElement {
  return (
    <View role="img" aria-label={useSay()(label)} accessible style={styles.frame}>
      <QrSvg
        value={value}
        size={size}
        quietZone={size / 6}
        ecl="M"
        color="#000000"
        backgroundColor="#FFFFFF"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: light.line,
    backgroundColor: light.card,
    overflow: 'hidden',
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, raisedShadow, space } from '../constants/theme';
import { useLayout, usePalette } from '../hooks/appearance';
import type { Toast } from '../stores/feedback';
import { Icon } from './Icon';
import { Words } from './Words';

export function ToastView({ words, tone }: Toast): ReactElement {
  const { tones, onInk } = usePalette();
  const { isLargeText } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  // News comes unasked, perhaps in mid-typing, so it keeps clear of the keyboard and a page's footer.
  const place = tone === 'brand' ? { top: top + space.sm } : { bottom: bottom + 72 };
  return (
    <View style={[styles.lane, place]}>
      <View role="alert" style={[styles.toast, { backgroundColor: tones[tone].ink }]}>
        <Icon
          name={tone === 'good' ? 'check-circle' : tone === 'bad' ? 'error' : 'notifications'}
          color={onInk}
          size={20}
        />
        <Words tone="onInk" weight="medium" size={isLargeText ? 'small' : 'body'}>
          {words}
        </Words>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderRadius: corner.xl,
    boxShadow: raisedShadow,
  },
});

import { phrase } from '@smart-community/core/phrase';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, raisedShadow, space } from '../constants/theme';
import { useLayout, usePalette } from '../hooks/appearance';
import { useFeedback, type Toast } from '../stores/feedback';
import { ActionButton } from './Buttons';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Words } from './Words';

function ToastView({ words, tone }: Toast): ReactElement {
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

/** Draws the one toast and the one question that can be up at a time. */
export function FeedbackHost(): ReactElement {
  const { toast, question } = useFeedback();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => useFeedback.setState({ toast: null }),
      toast.tone === 'good' ? 2500 : 6000,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <>
      {toast && <ToastView {...toast} />}
      {question && (
        <Sheet title={question.title} onClose={() => question.answer(false)}>
          {question.message ? <Words tone="quiet">{question.message}</Words> : null}
          <ActionButton
            label={question.action}
            variant={question.isDestructive ? 'danger' : 'primary'}
            onPress={() => question.answer(true)}
          />
          <ActionButton
            label={phrase('Cancel', '取消')}
            variant="quiet"
            onPress={() => question.answer(false)}
          />
        </Sheet>
      )}
    </>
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

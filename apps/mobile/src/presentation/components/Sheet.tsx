import { phrase } from '@smart-community/core/phrase';
import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, space } from '../constants/theme';
import { useLayout, usePalette, useSay, type Wording } from '../hooks/appearance';
import { useFeedback } from '../stores/feedback';
import { IconButton } from './Buttons';
import { ToastView } from './ToastView';
import { Words } from './Words';

interface SheetProps {
  title: Wording;
  /** True when the content has a heading of its own. The title then only labels the sheet. */
  hideTitle?: boolean;
  onClose(): void;
  children: ReactNode;
}

function ToastOnTop(): ReactElement | null {
  const id = useId();
  useEffect(() => {
    useFeedback.setState(({ sheets }) => ({ sheets: [...sheets, id] }));
    return () => useFeedback.setState(({ sheets }) => ({ sheets: sheets.filter(open => open !== id) }));
  }, [id]);
  const toast = useFeedback(state => (state.sheets.at(-1) === id ? state.toast : null));
  return toast && <ToastView {...toast} />;
}

/** Rises from the bottom on a phone, and is a dialog at a desk. Render it only while it is open. */
export function Sheet({ title, hideTitle, onClose, children }: SheetProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { isDesk } = useLayout();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // In a browser, a dialog ignores Escape and lets focus out until its animation has ended.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onRequestClose={onClose}
      aria-label={useSay()(title)}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: top + space.lg }, isDesk && styles.centred]}
      >
        <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.sheet, { backgroundColor: usePalette().card }, isDesk && styles.dialog]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
          >
            {!hideTitle && (
              <Words role="heading" size="title" weight="bold" style={styles.title}>
                {title}
              </Words>
            )}
            {children}
          </ScrollView>
          <View style={styles.close}>
            <IconButton icon="close" label={phrase('Close', '关闭')} onPress={onClose} />
          </View>
        </View>
      </KeyboardAvoidingView>
      <ToastOnTop />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: 'rgba(15, 23, 42, 0.55)',
  },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
  },
  dialog: { borderRadius: corner.xl, marginBottom: space.lg },
  content: { padding: space.md, gap: 12 },
  title: { marginRight: space.xxl },
  close: { position: 'absolute', top: space.sm, right: space.sm },
});

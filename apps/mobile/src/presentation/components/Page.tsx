import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { phrase } from '@smart-community/core/phrase';
import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type RefreshControlProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { refreshReplies } from '../../data/cache';
import { COLUMN_WIDTH, space, TOUCH_TARGET } from '../constants/theme';
import { usePalette, type Wording } from '../hooks/appearance';
import { useIsInFront } from '../hooks/focus';
import type { Reply } from '../hooks/replies';
import { IconButton } from './Buttons';
import { OfflineStrip } from './States';
import { Words } from './Words';

export interface FrameProps {
  title: Wording;
  /** `IconButton`s at the end of the title bar. */
  actions?: ReactNode;
  /** Takes the place of the title bar's content. */
  header?: ReactNode;
  /** The page's main reply. It gives the offline strip its time, and turns on pull to refresh. */
  reply?: Reply<unknown>;
  /** Stays below the scrolling part, above the keyboard. */
  footer?: ReactNode;
  /** For a step within a page. Otherwise the arrow goes to the screen before. */
  onBack?: (() => void) | undefined;
  children: ReactNode;
}

function TitleBar({
  title,
  actions,
  onBack,
}: Pick<FrameProps, 'title' | 'actions' | 'onBack'>): ReactElement {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const isFirst = !navigation || navigation.getState().routes[0]?.key === route?.key;
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      if (navigation?.isFocused() === false) return false;
      onBack();
      return true;
    });
    return () => listening.remove();
  }, [onBack, navigation]);
  const goBack = onBack ?? (isFirst ? undefined : navigation.goBack);
  return (
    <View style={styles.titleBar}>
      <View style={styles.side}>
        {goBack && <IconButton icon="arrow-back-ios-new" label={phrase('Back', '返回')} onPress={goBack} />}
      </View>
      <Words role="heading" size="lead" weight="medium" center lines={2} style={styles.fill}>
        {title}
      </Words>
      <View style={styles.side}>{actions}</View>
    </View>
  );
}

/** A title bar, the offline strip and room for the keyboard, around content that scrolls by itself. */
export function Frame({ header, reply, footer, children, ...bar }: FrameProps): ReactElement {
  const { page, card, line } = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  // In a browser, a tab that was left stays behind the present one, where the Tab key would still reach it.
  const inert = !useIsInFront();
  const edge = { backgroundColor: card, borderColor: line };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      {...(Platform.OS === 'web' && { inert })}
      style={[styles.fill, { backgroundColor: page, paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.top, edge, { paddingTop: top }]}>{header ?? <TitleBar {...bar} />}</View>
      <OfflineStrip reply={reply} />
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <View style={[styles.bottom, edge]}>
          <View style={[column, styles.footer]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const [isRefreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void refreshReplies().finally(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />;
}

/** In a browser, lets the keyboard scroll a page that has no control in it. */
export const scrollsByKeyboard = Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {};

/** An ordinary screen: a frame around one scrolling column. */
export function Page({ children, ...frame }: FrameProps): ReactElement {
  const refreshControl = usePullToRefresh();
  return (
    <Frame {...frame}>
      <ScrollView
        {...scrollsByKeyboard}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[column, styles.content]}
        {...(frame.reply && { refreshControl })}
      >
        {children}
      </ScrollView>
    </Frame>
  );
}

export const column = {
  width: '100%',
  maxWidth: COLUMN_WIDTH,
  alignSelf: 'center',
  padding: space.md,
} as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { borderBottomWidth: 1 },
  bottom: { borderTopWidth: 1 },
  titleBar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', padding: space.xs },
  side: { minWidth: TOUCH_TARGET, flexDirection: 'row' },
  content: { gap: space.md, paddingBottom: space.xl },
  footer: { gap: space.sm, paddingVertical: space.sm },
});

import { phrase } from '@smart-community/core/phrase';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { changeSettings, useSettings } from '../../../data/settings';
import { ActionButton } from '../../components/Buttons';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Layout';
import { Words } from '../../components/Words';
import { corner, raisedShadow, space } from '../../constants/theme';
import { usePalette, type Wording } from '../../hooks/appearance';

interface SignInFrameProps {
  title: Wording;
  children: ReactNode;
  below?: ReactNode;
}

/** The logo area, with a raised card overlapping it. */
export function SignInFrame({ title, children, below }: SignInFrameProps): ReactElement {
  const { card, tones } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const language = useSettings(settings => settings.language);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + space.lg }}
      >
        <View style={[styles.logo, { backgroundColor: card, paddingTop: top + 72 }]}>
          <Icon name="apartment" size={64} color={tones.brand.ink} />
          <Words size="headline" weight="bold" tone="brand" center>
            {phrase('Smart Community', '智慧社区')}
          </Words>
        </View>
        <View style={styles.column}>
          <Panel style={styles.card}>
            <Words role="heading" size="title" weight="bold" center>
              {title}
            </Words>
            {children}
          </Panel>
          {below}
          <ActionButton
            variant="quiet"
            compact
            icon="translate"
            label={language === 'en' ? '中文' : 'English'}
            onPress={() => changeSettings({ language: language === 'en' ? 'zh' : 'en' })}
          />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  logo: {
    alignItems: 'center',
    gap: space.sm,
    paddingBottom: 88,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
  },
  column: {
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    marginTop: -48,
    gap: space.sm,
  },
  card: { padding: space.lg, borderRadius: corner.xl, boxShadow: raisedShadow, marginBottom: space.sm },
});

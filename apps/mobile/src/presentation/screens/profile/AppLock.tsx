import { phrase } from '@smart-community/core/phrase';
import { MINUTE } from '@smart-community/core/time';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { AppState, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';
import { onSignOut, signOut } from '../../../data/session';
import { changeSettings, useSettings } from '../../../data/settings';
import { proveOwner } from '../../../infrastructure/biometrics';
import { ActionButton } from '../../components/Buttons';
import { Message } from '../../components/States';
import { space } from '../../constants/theme';
import { usePalette, useSay } from '../../hooks/appearance';

declare module '../../../data/settings' {
  interface Settings {
    hasAppLock?: boolean;
  }
}

/** Long enough to copy a code from a message, or to pick a photo. */
const GRACE = MINUTE;

export const unlockPrompt = phrase('Unlock Smart Community', '解锁智慧社区');

/** Outside the component, which starts afresh whenever the community is switched. */
export const useLock = create(() => ({ isProved: false }));
onSignOut(() => changeSettings({ hasAppLock: false }));

function LockCover(): ReactElement {
  const title = useSay()(unlockPrompt);
  const [wasRefused, setRefused] = useState(false);
  const ask = useCallback(
    () => proveOwner(title).then(isProved => (isProved ? useLock.setState({ isProved }) : setRefused(true))),
    [title],
  );
  useEffect(() => void ask(), [ask]);
  const cover = (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: usePalette().page }]}>
      <Message
        icon="lock"
        title={phrase('The app is locked', '应用已锁定')}
        hint={
          wasRefused
            ? phrase('Try again, or sign out and sign in with a code.', '请重试，或退出后用验证码重新登录。')
            : undefined
        }
      />
      <ActionButton icon="fingerprint" label={phrase('Unlock', '解锁')} onPress={ask} />
      <ActionButton variant="quiet" label={phrase('Sign out', '退出登录')} onPress={signOut} />
    </View>
  );
  // iOS shows one modal at a time, so an open sheet would keep a second one from appearing.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{cover}</FullWindowOverlay>
  ) : (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => {}}>
      {cover}
    </Modal>
  );
}

/** Covers the app at its start, and after a while away, until the phone's owner is recognised. */
export function AppLock(): ReactElement | null {
  const hasLock = useSettings(settings => settings.hasAppLock);
  const isProved = useLock(lock => lock.isProved);
  useEffect(() => {
    let leftAt: number | null = null;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') leftAt ??= Date.now();
      if (state !== 'active' || leftAt === null) return;
      // A clock that was set back counts as time away.
      if (Math.abs(Date.now() - leftAt) > GRACE) useLock.setState({ isProved: false });
      leftAt = null;
    });
    return () => subscription.remove();
  }, []);
  return hasLock && !isProved ? <LockCover /> : null;
}

const styles = StyleSheet.create({ cover: { justifyContent: 'center', gap: space.sm, padding: space.lg } });

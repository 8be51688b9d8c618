import { useIsFocused } from '@react-navigation/native';
import { phrase } from '@smart-community/core/phrase';
import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Vibration, View } from 'react-native';
import { wordsFor } from '../../../domain/failure';
import { CodeCamera } from '../../../infrastructure/CodeCamera';
import { openAppSettings } from '../../../infrastructure/device';
import { ActionButton } from '../../components/Buttons';
import { Page } from '../../components/Page';
import { Message, Spinner } from '../../components/States';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';
import { corner, dark } from '../../constants/theme';
import type { Wording } from '../../hooks/appearance';

type Step<Finding> =
  | { name: 'scanning' | 'checking' | 'no_camera' }
  | { name: 'found'; finding: Finding }
  | { name: 'failed'; error: unknown };

interface ScannerProps<Finding> {
  title: Wording;
  /** Keep both functions the same between renders, or the camera restarts. */
  check(text: string): Promise<Finding>;
  isGood(finding: Finding): boolean;
  children(finding: Finding): ReactNode;
}

/** A page that reads one My Code at a time, and shows what `check` makes of it. */
export function Scanner<Finding>({ title, check, isGood, children }: ScannerProps<Finding>): ReactElement {
  const [step, setStep] = useState<Step<Finding>>({ name: 'scanning' });
  const isChecking = useRef(false);
  const isFocused = useIsFocused();

  const onUnavailable = useCallback(() => setStep({ name: 'no_camera' }), []);
  const onCode = useCallback(
    async (text: string) => {
      if (isChecking.current) return;
      isChecking.current = true;
      setStep({ name: 'checking' });
      try {
        const finding = await check(text);
        Vibration.vibrate(isGood(finding) ? 60 : [0, 150, 100, 150]);
        setStep({ name: 'found', finding });
      } catch (error) {
        setStep({ name: 'failed', error });
      } finally {
        isChecking.current = false;
      }
    },
    [check, isGood],
  );

  // A verdict stays until it is dismissed, so that it is never taken for the next person's.
  const next = step.name !== 'scanning' && step.name !== 'checking' && (
    <ActionButton
      icon="qr-code-scanner"
      label={step.name === 'found' ? phrase('Scan the next', '继续扫码') : phrase('Try again', '重试')}
      onPress={() => setStep({ name: 'scanning' })}
    />
  );
  return (
    <Page title={title} footer={next}>
      {step.name === 'scanning' && (
        <>
          <View style={styles.viewfinder}>{isFocused && <CodeCamera {...{ onCode, onUnavailable }} />}</View>
          <Words tone="quiet" center>
            {phrase('Point the camera at someone’s My Code.', '请将摄像头对准对方的“我的码”。')}
          </Words>
        </>
      )}
      {step.name === 'checking' && <Spinner />}
      {step.name === 'found' && children(step.finding)}
      {step.name === 'failed' && <Callout tone="bad" words={wordsFor(step.error)} />}
      {step.name === 'no_camera' && (
        <Message
          icon="no-photography"
          tone="caution"
          title={phrase('The camera cannot be used', '无法使用摄像头')}
          hint={phrase('Allow this app to use the camera in Settings.', '请在设置中允许本应用使用摄像头。')}
        >
          <ActionButton
            variant="tonal"
            compact
            label={phrase('Open Settings', '打开设置')}
            onPress={openAppSettings}
          />
        </Message>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    width: '100%',
    maxWidth: 420,
    aspectRatio: 1,
    alignSelf: 'center',
    borderRadius: corner.lg,
    overflow: 'hidden',
    backgroundColor: dark.page,
  },
});

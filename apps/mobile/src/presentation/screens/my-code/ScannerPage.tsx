import { useIsFocused } from '@react-navigation/native';
import { phrase } from '@smart-community/core/phrase';
import { MINUTE } from '@smart-community/core/time';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, Vibration, View } from 'react-native';
import { checkCode, type Finding } from '../../../data/check-code';
import { renewKeyList } from '../../../data/key-list';
import { wordsFor } from '../../../domain/failure';
import { CodeCamera } from '../../../infrastructure/CodeCamera';
import { openAppSettings } from '../../../infrastructure/device';
import { ActionButton } from '../../components/Buttons';
import { Page } from '../../components/Page';
import { Message, Spinner } from '../../components/States';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';
import { corner, dark } from '../../constants/theme';
import { FindingCard } from './FindingCard';

type Step =
  | { name: 'scanning' | 'checking' | 'no_camera' }
  | { name: 'found'; finding: Finding }
  | { name: 'failed'; error: unknown };

export default function ScannerPage(): ReactElement {
  const [step, setStep] = useState<Step>({ name: 'scanning' });
  const isChecking = useRef(false);
  const isFocused = useIsFocused();
  useEffect(() => void renewKeyList(MINUTE).catch(() => {}), []);

  const onUnavailable = useCallback(() => setStep({ name: 'no_camera' }), []);
  const onCode = useCallback(async (text: string) => {
    if (isChecking.current) return;
    isChecking.current = true;
    setStep({ name: 'checking' });
    try {
      const finding = await checkCode(text);
      Vibration.vibrate(finding.verdict === 'may_enter' ? 60 : [0, 150, 100, 150]);
      setStep({ name: 'found', finding });
    } catch (error) {
      setStep({ name: 'failed', error });
    } finally {
      isChecking.current = false;
    }
  }, []);

  // A verdict stays until it is dismissed, so that it is never taken for the next person's.
  const next = step.name !== 'scanning' && step.name !== 'checking' && (
    <ActionButton
      icon="qr-code-scanner"
      label={step.name === 'found' ? phrase('Scan the next', '继续扫码') : phrase('Try again', '重试')}
      onPress={() => setStep({ name: 'scanning' })}
    />
  );
  return (
    <Page title={phrase('Scan a code', '扫码核验')} footer={next}>
      {step.name === 'scanning' && (
        <>
          <View style={styles.viewfinder}>{isFocused && <CodeCamera {...{ onCode, onUnavailable }} />}</View>
          <Words tone="quiet" center>
            {phrase('Point the camera at someone’s My Code.', '请将摄像头对准对方的“我的码”。')}
          </Words>
        </>
      )}
      {step.name === 'checking' && <Spinner />}
      {step.name === 'found' && <FindingCard {...step.finding} />}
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

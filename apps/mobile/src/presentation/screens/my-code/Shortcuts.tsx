import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ActionButton, IconButton } from '../../components/Buttons';
import { useGo, type Slots } from '../../navigation/types';
import { useWasRefused } from '../doors/attempts';

export function ShowMyCode({ close }: Slots['doorFailure']): ReactElement | null {
  const go = useGo();
  if (useWasRefused()) return null;
  const show = (): void => {
    close();
    go.navigate('MyCode');
  };
  return (
    <ActionButton
      variant="tonal"
      icon="qr-code-2"
      label={phrase('Show My Code', '出示我的码')}
      onPress={show}
    />
  );
}

export function ScanButton(): ReactElement {
  const go = useGo();
  return (
    <IconButton
      icon="qr-code-scanner"
      label={phrase('Scan a code', '扫码核验')}
      onPress={() => go.navigate('CodeScanner')}
    />
  );
}

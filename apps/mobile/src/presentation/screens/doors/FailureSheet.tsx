import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { bluetoothTroubles } from '../../../domain/bluetooth';
import { openAppSettings } from '../../../infrastructure/device';
import { ActionButton } from '../../components/Buttons';
import { Sheet } from '../../components/Sheet';
import { Message } from '../../components/States';
import { Callout } from '../../components/Tag';
import { Slot } from '../../navigation/registry';
import { dismissFailure, openDoor, useAttempts } from './attempts';
import { attemptLooks } from './DoorTile';

/** Says why a door stayed shut, and offers another way in. */
export function FailureSheet(): ReactElement | null {
  const failure = useAttempts(attempts => attempts.failure);
  if (!failure) return null;
  const { door, ending, words, trouble } = failure;
  const troubleWords = trouble && bluetoothTroubles[trouble];
  const wasBluetoothAlone = words === troubleWords;
  const { icon, tone } = attemptLooks[ending];
  const hints = {
    refused: phrase(
      `${door.name} stayed locked. The office can tell you more.`,
      `${door.name}未打开，详情请咨询物业。`,
    ),
    no_answer: phrase(`${door.name} will not open later by itself.`, `${door.name}稍后不会自行打开。`),
    no_connection: phrase(
      `Check your signal or Wi-Fi. ${door.name} will not open later by itself.`,
      `请检查信号或 Wi-Fi。${door.name}稍后不会自行打开。`,
    ),
  };
  return (
    <Sheet title={words} hideTitle onClose={dismissFailure}>
      <Message
        icon={wasBluetoothAlone ? 'bluetooth-disabled' : icon}
        tone={tone}
        title={words}
        hint={hints[wasBluetoothAlone ? 'no_answer' : ending]}
      />
      {troubleWords && !wasBluetoothAlone && (
        <Callout tone="caution" icon="bluetooth-disabled" words={troubleWords} />
      )}
      {trouble === 'denied' && (
        <ActionButton
          variant="outline"
          icon="settings"
          label={phrase('Open Settings', '打开设置')}
          onPress={openAppSettings}
        />
      )}
      {ending !== 'refused' && (
        <ActionButton icon="refresh" label={phrase('Try again', '重试')} onPress={() => openDoor(door)} />
      )}
      <Slot name="doorFailure" props={{ door, close: dismissFailure }} />
    </Sheet>
  );
}

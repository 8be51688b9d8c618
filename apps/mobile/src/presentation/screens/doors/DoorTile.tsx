import type { Door } from '@smart-community/core/doors/api';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { bluetoothSupport } from '../../../infrastructure/bluetooth-support';
import { IconBadge, type IconName } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { corner, faintShadow, space, type Tone } from '../../constants/theme';
import { usePalette } from '../../hooks/appearance';
import { askThenOpen, openDoor, useAttempts, type Attempt } from './attempts';
import { doorIcons } from './door-icons';

export const attemptLooks: Record<Attempt['ending'], { words: Phrase; tone: Tone; icon: IconName }> = {
  pending: { words: phrase('Opening…', '正在开门…'), tone: 'brand', icon: 'hourglass-top' },
  opened: { words: phrase('Opened', '已开门'), tone: 'good', icon: 'check' },
  refused: { words: phrase('Refused', '已拒绝'), tone: 'bad', icon: 'block' },
  no_answer: { words: phrase('No answer', '无响应'), tone: 'bad', icon: 'error' },
  no_connection: { words: phrase('No connection', '无连接'), tone: 'caution', icon: 'cloud-off' },
};

/** One tap opens the door, and the tile itself answers. */
export function DoorTile({ door, asksFirst }: { door: Door; asksFirst: boolean }): ReactElement {
  const { card, tones } = usePalette();
  const ending = useAttempts(({ byDoor }) => byDoor[door.id]?.ending);
  const look = ending && attemptLooks[ending];
  const isBluetoothOnly = !door.online && door.bleId !== null && bluetoothSupport !== 'none';
  const offline = isBluetoothOnly
    ? phrase('Bluetooth only', '仅限蓝牙')
    : phrase('Door is offline', '门禁离线');
  const status = look?.words ?? (door.online ? phrase('Tap to open', '点击开门') : offline);
  const simulated = door.simulated && phrase('Simulated', '模拟');
  return (
    <Tappable
      label={joinPhrases([door.name, status, simulated], ', ')}
      busy={ending === 'pending'}
      onPress={() => (asksFirst ? askThenOpen(door) : openDoor(door))}
      style={[styles.tile, { backgroundColor: ending === 'opened' ? tones.good.tint : card }]}
    >
      {ending === 'pending' ? (
        <ActivityIndicator
          color={tones.brand.ink}
          aria-hidden
          style={[styles.spinner, { backgroundColor: tones.brand.tint }]}
        />
      ) : (
        <IconBadge
          name={look?.icon ?? (isBluetoothOnly ? 'bluetooth' : doorIcons[door.kind])}
          tone={look?.tone ?? (door.online ? 'brand' : 'neutral')}
          solid={ending === 'opened'}
        />
      )}
      <View style={styles.text}>
        <Words weight="medium">{door.name}</Words>
        <Words size="small" tone={look?.tone ?? 'quiet'}>
          {status}
        </Words>
        {simulated && (
          <Words size="tiny" tone="caution">
            {simulated}
          </Words>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: 10,
    borderRadius: corner.md,
    boxShadow: faintShadow,
  },
  spinner: { width: 40, height: 40, borderRadius: corner.round },
  text: { flex: 1 },
});

import { doorApi } from '@smart-community/core/doors/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { inChosenOrder, moved, type DoorPreferences } from '../../../domain/door-order';
import { IconButton } from '../../components/Buttons';
import { IconBadge } from '../../components/Icon';
import { Toggle } from '../../components/Inputs';
import { Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';
import { space } from '../../constants/theme';
import { useLayout } from '../../hooks/appearance';
import { useList } from '../../hooks/replies';
import { showToast } from '../../stores/feedback';
import { doorIcons } from './door-icons';
import { useDoorPreferences } from './preferences';

export default function ArrangeDoorsPage(): ReactElement {
  const reply = useList(doorApi.mine, { all: true });
  const [preferences, save] = useDoorPreferences();
  const { isLargeText } = useLayout();
  const { order = [], askFirst = [] } = preferences ?? {};
  const doors = inChosenOrder(reply.data ?? [], order);
  const ids = doors.map(({ id }) => id);
  const change = (changes: Partial<DoorPreferences>): Promise<void> =>
    save({ order, askFirst, ...changes }).catch(() =>
      showToast(phrase('This could not be saved on the phone', '未能保存到手机'), 'bad'),
    );
  return (
    <Page title={phrase('Arrange doors', '整理门禁')} reply={reply}>
      <Callout
        words={phrase(
          'Put the doors that you use most at the top. These choices are kept on this phone.',
          '把常用的门排在前面。这些设置仅保存在本机。',
        )}
      />
      <Loaded reply={reply}>
        {() =>
          preferences &&
          doors.map(({ id, name, kind }, place) => (
            <Panel key={id} gap="xs" style={styles.door}>
              <View style={styles.top}>
                {!isLargeText && <IconBadge name={doorIcons[kind]} shape="square" size={36} />}
                <Words role="heading" weight="medium" style={styles.name}>
                  {name}
                </Words>
                <IconButton
                  icon="arrow-upward"
                  label={phrase(`Move ${name} up`, `上移${name}`)}
                  disabled={place === 0}
                  onPress={() => change({ order: moved(ids, id, -1) })}
                />
                <IconButton
                  icon="arrow-downward"
                  label={phrase(`Move ${name} down`, `下移${name}`)}
                  disabled={place === doors.length - 1}
                  onPress={() => change({ order: moved(ids, id, 1) })}
                />
              </View>
              <Toggle
                label={phrase('Ask before opening', '开门前先确认')}
                value={askFirst.includes(id)}
                onChange={asks =>
                  change({ askFirst: asks ? [...askFirst, id] : askFirst.filter(other => other !== id) })
                }
              />
            </Panel>
          ))
        }
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  door: { paddingVertical: space.sm },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});

import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Finding } from '../../../data/check-code';
import { Panel } from '../../components/Layout';
import { Message, type MessageProps } from '../../components/States';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useCommunityTime } from '../../hooks/account';

const looks: Record<Finding['verdict'], MessageProps> = {
  may_enter: { icon: 'check-circle', tone: 'good', title: phrase('May enter', '可以进入') },
  expired: {
    icon: 'timer-off',
    tone: 'caution',
    title: phrase('This code has expired', '此码已过期'),
    hint: phrase(
      'Ask them to open My Code again. A screenshot does not work.',
      '请对方重新打开“我的码”，截图无效。',
    ),
  },
  unknown: {
    icon: 'block',
    tone: 'bad',
    title: phrase('May not enter', '不可进入'),
    hint: phrase('This is not the phone of a current member.', '该手机不属于本小区的现有成员。'),
  },
  invalid: {
    icon: 'error',
    tone: 'bad',
    title: phrase('Not a valid My Code', '不是有效的“我的码”'),
    hint: phrase('It is another kind of code, or it has been altered.', '这是其他类型的码，或已被改动。'),
  },
  no_list: {
    icon: 'cloud-off',
    tone: 'caution',
    title: phrase('Cannot check this code', '无法核验'),
    hint: phrase(
      'This phone has no list from the last 24 hours. Go online and scan again.',
      '本机没有 24 小时内的名单，请联网后重新扫码。',
    ),
  },
};

export function FindingCard({ verdict, person, listSavedAt }: Finding): ReactElement {
  const { moment } = useCommunityTime();
  const saved = listSavedAt === undefined ? null : moment(listSavedAt);
  return (
    <View role="alert">
      <Panel>
        <Message {...looks[verdict]}>
          {person && (
            <>
              <Words size="headline" weight="bold" center>
                {person.name}
              </Words>
              <Words tone="quiet" center>
                {joinPhrases(person.places, '; ')}
              </Words>
            </>
          )}
        </Message>
        {saved && (
          <Callout
            tone="caution"
            icon="cloud-off"
            words={phrase(
              `Checked offline, so there is no name. Later changes are not known. List saved: ${saved.en}`,
              `离线核验，不显示姓名，名单保存后的变动无法得知。名单保存于${saved.zh}`,
            )}
          />
        )}
      </Panel>
    </View>
  );
}

import { profileApi, type SignedInPhone } from '@smart-community/core/accounts/profile';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { IconButton } from '../../components/Buttons';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { Callout } from '../../components/Tag';
import { useCommunityTime } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { useList } from '../../hooks/replies';

function PhoneRow({ phone }: { phone: SignedInPhone }): ReactElement {
  const { moment } = useCommunityTime();
  const name = joinPhrases([phone.deviceName || phrase('Unnamed device', '未命名设备')]);
  const end = useAction(() => call(profileApi.signOutPhone, { params: { id: phone.id } }), {
    ask: {
      title: phrase(`Sign out ${name.en}?`, `让 ${name.zh} 退出登录？`),
      message: phrase(
        'It stops opening doors now. A door that is offline learns of it when it reconnects.',
        '该设备将立即无法开门。离线的门禁会在恢复连接后生效。',
      ),
      action: phrase('Sign it out', '让其退出'),
      isDestructive: true,
    },
    success: phrase('It is signed out', '已退出登录'),
  });
  const [used, began] = [moment(phone.lastUsedAt), moment(phone.createdAt)];
  return (
    <Row
      icon="smartphone"
      title={name}
      detail={joinPhrases(
        [
          phrase(`Signed in: ${began.en}`, `登录于${began.zh}`),
          !phone.isThisOne && phrase(`Last used: ${used.en}`, `最近使用：${used.zh}`),
          phone.byOffice && phrase('With a code from the office', '使用物业发放的验证码'),
        ],
        '\n',
      )}
      tag={phone.isThisOne && { label: phrase('This one', '本机'), tone: 'good' }}
      end={
        !phone.isThisOne && (
          <IconButton
            icon="logout"
            label={phrase(`Sign out ${name.en}`, `让 ${name.zh} 退出登录`)}
            disabled={end.isBusy}
            onPress={end.run}
          />
        )
      }
    />
  );
}

export default function SignedInPhonesPage(): ReactElement {
  return (
    <ListPage
      title={phrase('Signed-in phones', '已登录设备')}
      list={useList(profileApi.phones)}
      renderItem={phone => <PhoneRow phone={phone} />}
      empty={{ icon: 'smartphone', title: phrase('No phones', '暂无设备') }}
    >
      <Callout
        words={phrase(
          'Each of these can open your doors. Sign out any that is lost or not yours.',
          '以下设备都能打开您的门。如有遗失或不认识的设备，请让其退出。',
        )}
      />
    </ListPage>
  );
}

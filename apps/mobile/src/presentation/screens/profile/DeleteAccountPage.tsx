import { profileApi } from '@smart-community/core/accounts/profile';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { signOut } from '../../../data/session';
import { ActionButton } from '../../components/Buttons';
import { Page } from '../../components/Page';
import { Row, RowGroup } from '../../components/Rows';
import { Callout } from '../../components/Tag';
import { useAccount } from '../../hooks/account';
import { useAction } from '../../hooks/action';

export default function DeleteAccountPage(): ReactElement {
  const headsHousehold = useAccount().allMemberships.some(({ isHead }) => isHead);
  const deleting = useAction(() => call(profileApi.deleteAccount).then(signOut), {
    ask: {
      title: phrase('Delete your account?', '注销账号？'),
      message: phrase('This cannot be undone.', '此操作无法撤销。'),
      action: phrase('Delete it for good', '永久注销'),
      isDestructive: true,
    },
    success: phrase('Your account is deleted', '账号已注销'),
  });
  return (
    <Page
      title={phrase('Delete account', '注销账号')}
      footer={
        <ActionButton
          variant="danger"
          label={phrase('Delete my account', '注销我的账号')}
          busy={deleting.isBusy}
          onPress={deleting.run}
        />
      }
    >
      <RowGroup>
        <Row
          icon="no-meeting-room"
          tone="bad"
          title={phrase('Ends at once', '立即终止')}
          detail={phrase(
            'Every door in every community, on all your phones, and your visitors’ passes.',
            '您所有设备在所有小区的开门权限，以及您发出的访客通行证。',
          )}
        />
        <Row
          icon="delete"
          tone="bad"
          title={phrase('Erased', '将被删除')}
          detail={phrase(
            'Your name, number and e-mail, memberships, passes, posts, vehicles, requests, bookings, chats, photos and messages.',
            '您的姓名、手机号和邮箱、成员身份、通行证、动态、车辆、工单、预约、聊天、照片和消息。',
          )}
        />
        <Row
          icon="inventory-2"
          tone="neutral"
          title={phrase('Kept by the estate', '由小区保留')}
          detail={phrase(
            'The door log, without your name, until it expires. Bills and unreturned loans, without your name. The office’s record of its own actions, which may name you.',
            '去除姓名的通行记录（到期后删除）、账单和未归还的借用记录，以及物业的操作记录（可能含有您的姓名）。',
          )}
        />
      </RowGroup>
      {headsHousehold && (
        <Callout
          tone="caution"
          words={phrase(
            'You head a household. Unless another owner or tenant stays, your family lose their doors too.',
            '您是户主。如果没有其他业主或租户留下，您的家人也将失去开门权限。',
          )}
        />
      )}
    </Page>
  );
}

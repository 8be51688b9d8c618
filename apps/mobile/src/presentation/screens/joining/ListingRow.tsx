import { displayAddress } from '@smart-community/core/accounts/api';
import { listingApi, type Listing } from '@smart-community/core/joining/api';
import { livesAsNames } from '@smart-community/core/people/memberships';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { IconButton } from '../../components/Buttons';
import { Row } from '../../components/Rows';
import { useAction } from '../../hooks/action';
import { useLastDay } from '../people/last-day';

export function ListingRow({ listing }: { listing: Listing }): ReactElement {
  const { id, name, phone, email, unit, livesAs, endsAt, status } = listing;
  const remove = useAction(() => call(listingApi.remove, { params: { id } }), {
    ask: {
      title: phrase(`Take ${name} off the list?`, `将 ${name} 移出名单？`),
      message: phrase(
        'They can then join only by applying. Importing them again will not undo this.',
        '此后只能通过申请入住，重新导入也不会恢复。',
      ),
      action: phrase('Take off the list', '移出名单'),
      isDestructive: true,
    },
    success: phrase('Taken off the list', '已移出名单'),
  });
  const erase = useAction(() => call(listingApi.erase, { params: { id } }), {
    ask: {
      title: phrase(`Erase ${name}?`, `清除 ${name} 的资料？`),
      message: phrase(
        'Their name, number and e-mail leave the list for good.',
        '其姓名、手机号和邮箱将从名单中永久清除。',
      ),
      action: phrase('Erase', '清除'),
      isDestructive: true,
    },
    success: phrase('Erased', '已清除'),
  });
  const place = joinPhrases([unitLabel(unit), livesAsNames[livesAs], useLastDay().words(endsAt)]);
  return (
    <Row
      icon="person"
      title={name || phrase('Erased', '已清除')}
      detail={joinPhrases([place, joinPhrases([phone && displayAddress(phone), email])], name ? '\n' : '')}
      end={
        status === 'waiting' ? (
          <IconButton
            icon="person-remove"
            label={phrase(`Remove ${name}`, `移除 ${name}`)}
            disabled={remove.isBusy}
            onPress={remove.run}
          />
        ) : (
          status === 'ended' &&
          name !== '' && (
            <IconButton
              icon="delete-outline"
              label={phrase(`Erase ${name}`, `清除 ${name}`)}
              disabled={erase.isBusy}
              onPress={erase.run}
            />
          )
        )
      }
    />
  );
}

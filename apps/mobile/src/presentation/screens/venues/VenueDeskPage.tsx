import { phrase } from '@smart-community/core/phrase';
import { venueApi } from '@smart-community/core/venues/api';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/Buttons';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { useMay } from '../../hooks/account';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { hoursOf } from './wording';

export default function VenueDeskPage(): ReactElement {
  const go = useGo();
  const manages = useMay()(venueApi.create.access);
  return (
    <ListPage
      title={phrase('Venues and check-in', '场地与签到')}
      list={useList(venueApi.list)}
      renderItem={venue => (
        <Row
          icon="sports-tennis"
          tone="good"
          title={venue.name}
          detail={hoursOf(venue)}
          onPress={() => go.navigate('VenueDay', { venue })}
          end={
            manages && (
              <IconButton
                icon="edit"
                label={phrase(`Edit ${venue.name}`, `编辑${venue.name}`)}
                onPress={() => go.navigate('VenueEditor', { venue })}
              />
            )
          }
        />
      )}
      empty={{
        icon: 'sports-tennis',
        title: phrase('No venues yet', '暂无场地'),
        hint: manages
          ? phrase('Add the rooms and courts that residents can book.', '请添加可供住户预约的场地。')
          : phrase('A manager can add them.', '场地由物业经理添加。'),
      }}
      add={
        manages && { label: phrase('Add a venue', '添加场地'), onPress: () => go.navigate('VenueEditor', {}) }
      }
    />
  );
}

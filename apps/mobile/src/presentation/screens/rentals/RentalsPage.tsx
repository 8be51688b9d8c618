import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { rentalApi, type Listing } from '@smart-community/core/rentals/api';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../components/Icon';
import { ListPage } from '../../components/ListPage';
import { Photo } from '../../components/Photo';
import { optionsOf, Pills } from '../../components/Pills';
import { Row, RowGroup } from '../../components/Rows';
import { Tag } from '../../components/Tag';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useMay } from '../../hooks/account';
import { useLayout } from '../../hooks/appearance';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { closedTag, rentLabel, sizeLabel } from './wording';

const COVER = 80;
const views = { list: phrase('To let', '出租中'), mine: phrase('My listings', '我的发布') };

function ListingRow(listing: Listing): ReactElement {
  const go = useGo();
  const [cover] = listing.photos;
  const [rent, size, home] = [rentLabel(listing), sizeLabel(listing), unitLabel(listing.unit)];
  const isClosed = listing.status === 'closed';
  return (
    <Tappable
      label={joinPhrases([rent, size, home, isClosed && closedTag.label], ', ')}
      onPress={() => go.navigate('Listing', { id: listing.id })}
      style={[styles.row, useLayout().isLargeText && styles.stacked]}
    >
      {cover ? (
        <Photo url={cover} label={home} style={styles.cover} />
      ) : (
        <IconBadge name="house" tone="neutral" shape="square" size={COVER} />
      )}
      <View style={styles.text}>
        <Words size="lead" weight="bold" tone={isClosed ? 'quiet' : 'brand'}>
          {rent}
        </Words>
        <Words>{size}</Words>
        <Words size="small" tone="quiet">
          {home}
        </Words>
        {isClosed && <Tag {...closedTag} />}
      </View>
    </Tappable>
  );
}

export default function RentalsPage(): ReactElement {
  const go = useGo();
  const hasHome = useMay()(rentalApi.create.access);
  const [view, setView] = useState<keyof typeof views>('list');
  return (
    <ListPage
      title={phrase('Rentals', '房屋租赁')}
      list={useList(rentalApi[view])}
      renderItem={listing => <ListingRow {...listing} />}
      empty={{
        icon: 'house',
        title:
          view === 'list'
            ? phrase('No homes to let', '暂无出租房源')
            : phrase('No listings yet', '还没有发布'),
        hint: hasHome
          ? phrase('Tap + to list your own home.', '点击 + 发布自己的房屋。')
          : phrase('Residents’ listings appear here.', '住户发布的房源会显示在这里。'),
      }}
      add={hasHome && { label: phrase('List my home', '发布出租'), onPress: () => go.navigate('NewListing') }}
    >
      <RowGroup>
        <Row
          icon="chat"
          title={phrase('Enquiries', '咨询消息')}
          onPress={() => go.navigate('RentalEnquiries')}
        />
      </RowGroup>
      {hasHome && <Pills options={optionsOf(views)} value={view} onChange={setView} />}
    </ListPage>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  cover: { width: COVER, height: COVER },
  text: { flexShrink: 1, alignItems: 'flex-start', gap: 2 },
});

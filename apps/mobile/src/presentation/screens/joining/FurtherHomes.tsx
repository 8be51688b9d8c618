import { listingApi } from '@smart-community/core/joining/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '../../components/Rows';
import { useAccount } from '../../hooks/account';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { ListedHomeCard } from './ListedHomeCard';
import { usePosterCommunity } from './poster-link';

/** For someone who has a Home already: a home newly listed for them, or another community's poster. */
export default function FurtherHomes(): ReactElement | null {
  const go = useGo();
  const [home] = useList(listingApi.mine, { stored: false }).data ?? [];
  const { communities } = useAccount();
  const scanned = usePosterCommunity();
  if (home) return <ListedHomeCard key={home.id} home={home} />;
  if (!scanned || communities.some(({ id }) => id === scanned.id)) return null;
  return (
    <RowGroup>
      <Row
        icon="add-home"
        title={phrase(`Join ${scanned.name}`, `加入${scanned.name}`)}
        onPress={() => go.navigate('Join')}
      />
    </RowGroup>
  );
}

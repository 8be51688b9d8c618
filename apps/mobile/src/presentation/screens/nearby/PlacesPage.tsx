import { placeApi } from '@smart-community/core/nearby/api';
import { pointOf } from '@smart-community/core/nearby/geo';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { Callout } from '../../components/Tag';
import { useAccount } from '../../hooks/account';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { categoryLooks, placeCategoryNames } from './categories';

export default function PlacesPage(): ReactElement {
  const go = useGo();
  const hasCentre = pointOf(useAccount().community!) !== null;
  return (
    <ListPage
      title={phrase('Nearby places', '周边地点')}
      list={useList(placeApi.list)}
      renderItem={place => (
        <Row
          {...categoryLooks[place.category]}
          title={place.name}
          detail={joinPhrases([placeCategoryNames[place.category], place.address])}
          onPress={() => go.navigate('PlaceEditor', { place })}
        />
      )}
      empty={{
        icon: 'map',
        title: phrase('No places yet', '暂无地点'),
        hint: phrase(
          'Add the pharmacies, markets, clinics and stops that residents use.',
          '请添加住户常去的药店、市场、诊所和车站。',
        ),
      }}
      add={{ label: phrase('Add a place', '添加地点'), onPress: () => go.navigate('PlaceEditor', {}) }}
    >
      {!hasCentre && (
        <Callout
          tone="caution"
          words={phrase(
            'The map cannot center on the community yet. An admin enters its GPS latitude and longitude under Community details.',
            '地图暂时无法以小区为中心，请管理员在“小区资料”中填写 GPS 经纬度。',
          )}
        />
      )}
    </ListPage>
  );
}

import { communityApi, type Community } from '@smart-community/core/communities/api';
import {
  buildingLabel,
  unitApi,
  unitLabel,
  type Building,
  type UnitAddress,
} from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { SearchBox } from '../../components/Inputs';
import { ListPage, noMatches } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { Words } from '../../components/Words';
import { useList } from '../../hooks/replies';
import { useSettled } from '../../hooks/timing';
import { forgetLink, usePosterCommunity } from '../joining/poster-link';

export interface ChosenHome {
  community: Community;
  unit: UnitAddress & { id: string };
}

interface StepProps<Choice> {
  onChoose(choice: Choice): void;
  onBack?: (() => void) | undefined;
}

const noUnits = {
  icon: 'apartment',
  title: phrase('No homes are listed yet', '暂无房屋'),
  hint: phrase('Ask the office to add yours.', '请联系物业添加您的房屋。'),
} as const;

function CommunityStep({ onChoose, onBack }: StepProps<Community>): ReactElement {
  const [search, setSearch] = useState('');
  return (
    <ListPage
      title={phrase('Join your community', '加入小区')}
      onBack={onBack}
      list={useList(communityApi.search, { query: { search: useSettled(search) } })}
      renderItem={community => (
        <Row
          icon="location-city"
          title={community.name}
          detail={community.city}
          onPress={() => onChoose(community)}
        />
      )}
      empty={noMatches}
    >
      <SearchBox
        label={phrase('Community name or city', '小区名称或城市')}
        value={search}
        onChange={setSearch}
      />
    </ListPage>
  );
}

function BuildingStep({
  community,
  onChoose,
  onBack,
}: StepProps<Building> & { community: Community }): ReactElement {
  const buildings = useList(unitApi.buildings, { params: { id: community.id } });
  return (
    <ListPage
      title={phrase('Choose your building', '选择楼栋')}
      onBack={onBack}
      list={{
        ...buildings,
        data: buildings.data?.map(building => ({
          ...building,
          id: buildingLabel(building.building, building.entrance).en,
        })),
      }}
      renderItem={building => (
        <Row
          icon="apartment"
          title={buildingLabel(building.building, building.entrance)}
          onPress={() => onChoose(building)}
        />
      )}
      empty={noUnits}
    >
      <Words tone="quiet">{joinPhrases([community.name, community.city])}</Words>
    </ListPage>
  );
}

function UnitStep({
  community,
  building: { building, entrance },
  onChoose,
  onBack,
}: StepProps<ChosenHome['unit']> & { community: Community; building: Building }): ReactElement {
  const [search, setSearch] = useState('');
  return (
    <ListPage
      title={phrase('Choose your home', '选择房号')}
      onBack={onBack}
      list={useList(unitApi.addresses, {
        params: { id: community.id },
        query: { building, entrance, search: useSettled(search) },
      })}
      renderItem={unit => <Row icon="door-front" title={unitLabel(unit)} onPress={() => onChoose(unit)} />}
      empty={noMatches}
    >
      <SearchBox label={phrase('Unit number', '房号')} value={search} onChange={setSearch} />
    </ListPage>
  );
}

/** Community, then building, then unit. A poster's link answers the first. */
export function HomeChooser({ onChoose, onBack }: StepProps<ChosenHome>): ReactElement {
  const [chosen, setCommunity] = useState<Community | null>(null);
  const scanned = usePosterCommunity();
  const community = chosen ?? scanned;
  const [building, setBuilding] = useState<Building | null>(null);
  if (!community) return <CommunityStep onChoose={setCommunity} onBack={onBack} />;
  function chooseAgain(): void {
    forgetLink();
    setCommunity(null);
  }
  function chooseBuilding(next: Building): void {
    setCommunity(community!);
    setBuilding(next);
  }
  if (!building) return <BuildingStep community={community} onChoose={chooseBuilding} onBack={chooseAgain} />;
  return (
    <UnitStep
      {...{ community, building }}
      onChoose={unit => onChoose({ community, unit })}
      onBack={() => setBuilding(null)}
    />
  );
}

import { MAX_PAGE_SIZE } from '@smart-community/core/api/paging';
import { placeApi, type NearbyPlace, type PlaceCategory } from '@smart-community/core/nearby/api';
import { mapDatumOf, metresBetween, pointOf, type Point } from '@smart-community/core/nearby/geo';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { useMemo, useState, type ReactElement } from 'react';
import { distanceLabel, nearestFirst, outlookOf, reachFor, type MeasuredPlace } from '../../../domain/nearby';
import { ActionButton } from '../../components/Buttons';
import { Section } from '../../components/Layout';
import { Page } from '../../components/Page';
import { optionsOf, Pills } from '../../components/Pills';
import { Row, RowGroup } from '../../components/Rows';
import { Loaded, Message } from '../../components/States';
import { useAccount } from '../../hooks/account';
import { useSay } from '../../hooks/appearance';
import { useList } from '../../hooks/replies';
import { categoryLooks, placeCategoryNames } from './categories';
import { PlaceMap, type IconPin } from './PlaceMap';
import { PositionNote } from './PositionNote';
import { usePosition } from './use-position';

const ROWS_AT_FIRST = 15;

const filters = optionsOf({ all: phrase('All', '全部'), ...placeCategoryNames });
const youAreHere = phrase('You are here', '您的位置');

const noPlaces = (
  <Message
    icon="map"
    title={phrase('No places listed yet', '暂无地点')}
    hint={phrase('Tell the office of one that neighbors should know.', '有值得推荐的地点？请告诉物业。')}
  />
);

function PlaceRow({ place }: { place: MeasuredPlace }): ReactElement {
  const { name, category, address, metres } = place;
  return (
    <Row
      {...categoryLooks[category]}
      title={name}
      detail={joinPhrases([placeCategoryNames[category], address])}
      tag={{ label: distanceLabel(metres), tone: 'neutral' }}
    />
  );
}

function Guide({ places, you }: { places: NearbyPlace[]; you: Point | null }): ReactElement {
  const say = useSay();
  const community = useAccount().community!;
  const [filter, setFilter] = useState<PlaceCategory | 'all'>('all');
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [listsAll, setListsAll] = useState(false);
  const home = useMemo(() => pointOf(community), [community]);
  const outlook = useMemo(() => outlookOf(home, you, places), [home, you, places]);
  if (!outlook) return noPlaces;

  const { centre, from } = outlook;
  const shown = nearestFirst(places, centre).filter(
    ({ category }) => filter === 'all' || category === filter,
  );
  const listed = listsAll ? shown : shown.slice(0, ROWS_AT_FIRST);
  const chosen = shown.find(({ id }) => id === chosenId);
  const pins: IconPin[] = shown.map(place => ({
    ...categoryLooks[place.category],
    id: place.id,
    point: place,
    label: place.name,
    isChosen: place === chosen,
    onPress: () => setChosenId(place === chosen ? null : place.id),
  }));
  if (home)
    pins.unshift({ id: 'home', point: home, label: community.name, icon: 'apartment', tone: 'neutral' });
  if (you) pins.unshift({ id: 'you', point: you, label: say(youAreHere), icon: 'person', tone: 'neutral' });
  const origin = {
    you: phrase('you', '您的位置'),
    community: phrase(community.name, community.name),
    places: phrase('the middle of the guide', '各地点的中心'),
  }[from];
  return (
    <>
      <Pills options={filters} value={filter} onChange={setFilter} />
      <PlaceMap
        label={phrase(`Map centered on ${origin.en}`, `以${origin.zh}为中心的地图`)}
        centre={centre}
        reach={reachFor(pins.map(({ point }) => metresBetween(centre, point)))}
        datum={mapDatumOf(community.timezone)}
        pins={pins}
      />
      <RowGroup>{chosen && <PlaceRow place={chosen} />}</RowGroup>
      {shown.length === 0 ? (
        noPlaces
      ) : (
        <Section title={phrase(`Straight-line distance from ${origin.en}`, `距${origin.zh}的直线距离`)}>
          <RowGroup>
            {listed.map(place => (
              <PlaceRow key={place.id} place={place} />
            ))}
          </RowGroup>
          {listed.length < shown.length && (
            <ActionButton
              variant="quiet"
              label={phrase('Show more', '显示更多')}
              onPress={() => setListsAll(true)}
            />
          )}
        </Section>
      )}
    </>
  );
}

export default function NearbyPage(): ReactElement {
  const list = useList(placeApi.list, { query: { limit: MAX_PAGE_SIZE }, all: true });
  const position = usePosition();
  return (
    <Page title={phrase('Nearby Guide', '周边指南')} reply={list}>
      <PositionNote position={position} />
      <Loaded reply={list}>
        {places => <Guide places={places} you={position && 'point' in position ? position.point : null} />}
      </Loaded>
    </Page>
  );
}

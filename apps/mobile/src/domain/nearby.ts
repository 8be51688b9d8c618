import type { NearbyPlace } from '@smart-community/core/nearby/api';
import { metresBetween, type Datum, type Point } from '@smart-community/core/nearby/geo';
import { phrase, type Phrase } from '@smart-community/core/phrase';

export type Position = { point: Point } | { failure: 'denied' | 'unavailable' };

export interface Pin {
  id: string;
  /** WGS-84. */
  point: Point;
  label: string;
  isChosen?: boolean;
  onPress?(): void;
}

/** What the street map and the drawn plan are both given. */
export interface MapScene<Mark extends Pin = Pin> {
  centre: Point;
  /** Metres from the centre to the nearest edge. */
  reach: number;
  datum: Datum;
  pins: Mark[];
}

/** Someone further than this from the community is not in its neighborhood. */
const NEIGHBORHOOD = 3000;
const REACHES = [500, 1000, 1500, 2000, 3000, 5000];

export interface Outlook {
  centre: Point;
  /** What the centre is, and so what distances are from. */
  from: 'you' | 'community' | 'places';
}

/** The person if they are about, or else the community. Until that has a position, its most central place. */
export function outlookOf(home: Point | null, you: Point | null, places: Point[]): Outlook | null {
  const spread = (place: Point): number =>
    places.reduce((sum, other) => sum + metresBetween(place, other), 0);
  const anchor =
    home ??
    places.map(place => ({ place, spread: spread(place) })).sort((one, other) => one.spread - other.spread)[0]
      ?.place;
  if (!anchor) return null;
  if (you && metresBetween(you, anchor) <= NEIGHBORHOOD) return { centre: you, from: 'you' };
  return { centre: anchor, from: home ? 'community' : 'places' };
}

export type MeasuredPlace = NearbyPlace & { metres: number };

export function nearestFirst(places: NearbyPlace[], centre: Point): MeasuredPlace[] {
  return places
    .map(place => ({ ...place, metres: metresBetween(centre, place) }))
    .sort((one, other) => one.metres - other.metres);
}

/** The closest view that holds the places, leaving out any so far that the rest would merge. */
export function reachFor(distances: number[]): number {
  const widest = REACHES.at(-1)!;
  const farthest = Math.max(0, ...distances.filter(metres => metres <= widest));
  return REACHES.find(reach => reach >= farthest) ?? widest;
}

export function distanceLabel(metres: number): Phrase {
  const tens = Math.round(metres / 10) * 10;
  if (tens < 1000) return phrase(`${tens} m`, `${tens} 米`);
  const kilometres = Math.round(metres / 100) / 10;
  return phrase(`${kilometres} km`, `${kilometres} 公里`);
}

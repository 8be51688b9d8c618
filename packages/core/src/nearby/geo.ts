import gcoord from 'gcoord';

/** Degrees. Everything stored and sent is WGS-84, as GPS gives it. */
export interface Point {
  lat: number;
  lng: number;
}

/** GPS; AMap, Tencent, and Apple's and Google's maps of mainland China; Baidu. */
export const datums = ['wgs84', 'gcj02', 'bd09'] as const;
export type Datum = (typeof datums)[number];

const systems = { wgs84: gcoord.WGS84, gcj02: gcoord.GCJ02, bd09: gcoord.BD09 };

export function convert({ lat, lng }: Point, from: Datum, to: Datum): Point {
  const [east, north] = gcoord.transform([lng, lat], systems[from], systems[to]);
  return { lat: north, lng: east };
}

const MAINLAND_ZONE = /^(Asia\/(Shanghai|Urumqi|Chongqing|Chungking|Harbin|Kashgar)|PRC)$/i;

/** What a community's street map is drawn in. gcoord's own test is a box that takes in Seoul and Hanoi. */
export function mapDatumOf(timeZone: string): Datum {
  return MAINLAND_ZONE.test(timeZone) ? 'gcj02' : 'wgs84';
}

const EARTH_RADIUS = 6_371_000;
const RADIAN = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS * RADIAN;

/** Along the ground, in a straight line. */
export function metresBetween(from: Point, to: Point): number {
  const haversine = (degrees: number): number => Math.sin((degrees * RADIAN) / 2) ** 2;
  const arc =
    haversine(to.lat - from.lat) +
    Math.cos(from.lat * RADIAN) * Math.cos(to.lat * RADIAN) * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS * Math.asin(Math.sqrt(Math.min(1, arc)));
}

/** Metres east and north of `centre`, taking the ground as flat, which it is over a few kilometres. */
export function offsetFrom(centre: Point, { lat, lng }: Point): { east: number; north: number } {
  const eastward = ((lng - centre.lng + 540) % 360) - 180;
  return {
    east: eastward * METRES_PER_DEGREE * Math.cos(centre.lat * RADIAN),
    north: (lat - centre.lat) * METRES_PER_DEGREE,
  };
}

/** A community's position, if the office has entered one. */
export function pointOf({ lat, lng }: { lat: number | null; lng: number | null }): Point | null {
  return lat === null || lng === null ? null : { lat, lng };
}

import { convert, METRES_PER_DEGREE, type Point } from '@smart-community/core/nearby/geo';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { NativeModules, Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng } from 'react-native-maps';
import type { MapScene, Pin } from '../domain/nearby';

/**
 * On Android the map crashes the app without a Google key or Play services, and react-native-maps
 * checks for neither. The app's own `MapSupport` module does. Without its word, no map is mounted.
 */
export function canShowStreetMap(): boolean {
  const support = NativeModules.MapSupport as { canShowMap(): boolean } | null | undefined;
  return Platform.OS === 'ios' || support?.canShowMap() === true;
}

interface StreetMapProps<Mark extends Pin> extends MapScene<Mark> {
  isDark: boolean;
  drawPin(pin: Mark): ReactElement;
}

const latLngOf = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });
const MIDDLE = { x: 0.5, y: 0.5 };
/** Keeps the outermost pins clear of the edge. */
const MARGIN = 1.15;

export function StreetMap<Mark extends Pin>(props: StreetMapProps<Mark>): ReactElement {
  const { centre, reach, datum, pins, isDark, drawPin } = props;
  const map = useRef<MapView>(null);
  const [isReady, setReady] = useState(false);
  const { lat, lng } = convert(centre, 'wgs84', datum);
  const region = useMemo(() => {
    const latitudeDelta = (2 * reach * MARGIN) / METRES_PER_DEGREE;
    const longitudeDelta = latitudeDelta / Math.cos((lat * Math.PI) / 180);
    return { latitude: lat, longitude: lng, latitudeDelta, longitudeDelta };
  }, [lat, lng, reach]);
  // Not the `region` prop, which would undo a drag at each render.
  useEffect(() => {
    if (isReady) map.current?.animateToRegion(region);
  }, [isReady, region]);
  return (
    <MapView
      ref={map}
      initialRegion={region}
      onMapReady={() => setReady(true)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      style={StyleSheet.absoluteFill}
    >
      {pins.map(pin => (
        <Marker
          key={pin.id}
          coordinate={latLngOf(convert(pin.point, 'wgs84', datum))}
          accessibilityLabel={pin.label}
          anchor={MIDDLE}
          zIndex={pin.isChosen ? 1 : 0}
          onPress={() => pin.onPress?.()}
        >
          {drawPin(pin)}
        </Marker>
      ))}
    </MapView>
  );
}

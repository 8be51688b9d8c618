import { offsetFrom } from '@smart-community/core/nearby/geo';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { distanceLabel, type MapScene, type Pin } from '../../../domain/nearby';
import { canShowStreetMap, StreetMap } from '../../../infrastructure/StreetMap';
import { IconBadge, type IconName } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { corner, space, TOUCH_TARGET, type Tone } from '../../constants/theme';
import { usePalette, useSay, type Wording } from '../../hooks/appearance';

export type IconPin = Pin & { icon: IconName; tone: Tone };

const HEIGHT = 320;
/** The outer ring, inside which a whole pin fits. */
const RADIUS = (HEIGHT - TOUCH_TARGET) / 2;

function drawPin({ icon, tone, isChosen }: IconPin): ReactElement {
  return <IconBadge name={icon} tone={tone} size={isChosen ? TOUCH_TARGET : 28} solid />;
}

/** North is up, and the rings mark the reach and half of it. */
function Plan({ centre, reach, pins }: MapScene<IconPin>): ReactElement {
  const { line } = usePalette();
  const ring = (radius: number): ReactElement => (
    <View style={[styles.ring, { width: 2 * radius, height: 2 * radius, borderColor: line }]} />
  );
  const [inner, outer] = [distanceLabel(reach / 2), distanceLabel(reach)];
  return (
    <>
      {ring(RADIUS)}
      {ring(RADIUS / 2)}
      <Words size="tiny" tone="quiet" style={styles.north}>
        {phrase('↑ North', '↑ 北')}
      </Words>
      <Words size="tiny" tone="quiet" style={styles.scale}>
        {phrase(`Rings: ${inner.en}, ${outer.en}`, `圆环：${inner.zh}、${outer.zh}`)}
      </Words>
      {pins.map(pin => {
        const { east, north } = offsetFrom(centre, pin.point);
        const [translateX, translateY] = [(east / reach) * RADIUS, (-north / reach) * RADIUS];
        if (Math.hypot(translateX, translateY) > RADIUS + 1) return null;
        const place = [
          styles.pin,
          { transform: [{ translateX }, { translateY }], zIndex: pin.isChosen ? 1 : 0 },
        ];
        return pin.onPress ? (
          <Tappable key={pin.id} label={pin.label} onPress={pin.onPress} style={place}>
            {drawPin(pin)}
          </Tappable>
        ) : (
          <View key={pin.id} role="img" aria-label={pin.label} accessible style={[place, styles.inert]}>
            {drawPin(pin)}
          </View>
        );
      })}
    </>
  );
}

/** A street map where the phone can show one, and otherwise the same pins on a drawn plan. */
export function PlaceMap({ label, ...scene }: MapScene<IconPin> & { label: Wording }): ReactElement {
  const { card, isDark } = usePalette();
  const [hasStreets] = useState(canShowStreetMap);
  return (
    <View role="group" aria-label={useSay()(label)} style={[styles.frame, { backgroundColor: card }]}>
      {hasStreets ? <StreetMap {...scene} isDark={isDark} drawPin={drawPin} /> : <Plan {...scene} />}
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  frame: { ...centred, height: HEIGHT, borderRadius: corner.lg, overflow: 'hidden' },
  ring: { position: 'absolute', borderRadius: corner.round, borderWidth: 2 },
  pin: { ...centred, position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET },
  inert: { pointerEvents: 'none' },
  north: { position: 'absolute', top: space.sm, left: 12 },
  scale: { position: 'absolute', bottom: space.xs, left: 12 },
});

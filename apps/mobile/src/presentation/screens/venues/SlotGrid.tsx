import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { localTime } from '@smart-community/core/time';
import type { VenueSlot } from '@smart-community/core/venues/api';
import { chooseSlot, type Span } from '@smart-community/core/venues/slots';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Grid, Section } from '../../components/Layout';
import { Message } from '../../components/States';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { corner, space } from '../../constants/theme';
import { useCommunityTime } from '../../hooks/account';
import { usePalette } from '../../hooks/appearance';

interface SlotGridProps {
  slots: VenueSlot[];
  chosen: Span | null;
  onChange(chosen: Span | null): void;
}

export function SlotGrid({ slots, chosen, onChange }: SlotGridProps): ReactElement {
  const { timeZone } = useCommunityTime();
  const { card, edge, tones } = usePalette();
  const all = slots.map(({ start, state }) => ({
    state,
    at: Date.parse(start),
    time: localTime(Date.parse(start), timeZone).time,
  }));
  const free = all.filter(({ state }) => state === 'free').map(({ at }) => at);
  const shown = all.filter(({ state }) => state !== 'past');
  if (shown.length === 0)
    return (
      <Message
        icon="event-busy"
        tone="neutral"
        title={phrase('No slots on this day', '当天没有可预约的时段')}
        hint={phrase('Choose another date.', '请选择其他日期。')}
      />
    );
  return (
    <Section title={phrase('Tap the first slot, then the last', '先点第一个时段，再点最后一个')}>
      <Grid cellWidth={72}>
        {shown.map(({ at, time, state }) => {
          const isTaken = state === 'taken';
          const isChosen = !isTaken && chosen !== null && at >= chosen.start && at < chosen.end;
          const isRepeat = all.some(other => other.time === time && other.at < at);
          const note = isTaken ? phrase('Taken', '已约') : isRepeat && phrase('again', '第二次');
          const fill = isTaken ? tones.neutral.tint : isChosen ? tones.brand.ink : card;
          const tone = isTaken ? 'neutral' : isChosen ? 'onInk' : 'brand';
          return (
            <Tappable
              key={at}
              role="checkbox"
              label={joinPhrases([time, note], ', ')}
              checked={isChosen}
              disabled={isTaken}
              onPress={() => onChange(chooseSlot(chosen, at, free))}
              style={[styles.slot, { backgroundColor: fill, borderColor: isTaken || isChosen ? fill : edge }]}
            >
              <Words weight="medium" tone={tone}>
                {time}
              </Words>
              {note && (
                <Words size="tiny" tone={tone}>
                  {note}
                </Words>
              )}
            </Tappable>
          );
        })}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  slot: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderWidth: 1,
    borderRadius: corner.md,
  },
});

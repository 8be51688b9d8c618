import type { Listing } from '@smart-community/core/directory/answering';
import { joinPhrases } from '@smart-community/core/phrase';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, IconBadge } from '../../components/Icon';
import { Grid } from '../../components/Layout';
import { Row } from '../../components/Rows';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { corner, space } from '../../constants/theme';
import { usePalette } from '../../hooks/appearance';
import { callLabel, iconOf, summaryOf } from './wording';

interface PhoneRowProps {
  listing: Listing;
  onCall(listing: Listing): unknown;
  onOpen?(id: string): void;
}

/** A closed entry's button calls its fallback, which is whom the row says to call. */
export const PhoneRow = memo(function PhoneRow({ listing, onCall, onOpen }: PhoneRowProps): ReactElement {
  const { entry, isOpen } = listing;
  const target = listing.instead ?? listing;
  return (
    <Row
      icon={iconOf(entry)}
      tone={entry.emergency ? 'bad' : 'brand'}
      title={entry.label}
      detail={summaryOf(listing)}
      onPress={onOpen && (() => onOpen(entry.id))}
      end={
        <Tappable label={callLabel(target.entry.label)} onPress={() => onCall(target)} style={styles.call}>
          <IconBadge name="call" tone={isOpen ? 'good' : 'neutral'} size={44} />
        </Tappable>
      }
    />
  );
});

/** One tap calls. */
export function EmergencyTiles({
  listings,
  onCall,
}: {
  listings: Listing[];
  onCall(listing: Listing): unknown;
}): ReactElement {
  const { ink, tint } = usePalette().tones.bad;
  return (
    <Grid cellWidth={90} maxColumns={Math.max(2, Math.min(3, listings.length))}>
      {listings.map(listing => {
        const { id, entry, line } = listing;
        return (
          <Tappable
            key={id}
            label={joinPhrases([callLabel(entry.label), line.number], ', ')}
            onPress={() => onCall(listing)}
            style={[styles.tile, { backgroundColor: tint }]}
          >
            <Icon name={iconOf(entry)} color={ink} />
            <Words tone="bad" weight="medium" size={line.number.length > 6 ? 'small' : 'lead'} center>
              {line.number}
            </Words>
            <Words tone="bad" size="small" center>
              {entry.label}
            </Words>
          </Tappable>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  call: { marginRight: space.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: corner.md,
  },
});

import { phrase, type Phrase } from '@smart-community/core/phrase';
import { MAX_RATING, ticketApi, type Ticket } from '@smart-community/core/tickets/api';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { call } from '../../../data/api';
import { ActionButton } from '../../components/Buttons';
import { Icon } from '../../components/Icon';
import { Cluster, Panel } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useCommunityTime } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { usePalette } from '../../hooks/appearance';

const scale = Array.from({ length: MAX_RATING }, (_, index) => index + 1);
const outOf = (stars: number): Phrase => phrase(`${stars} out of ${MAX_RATING}`, `${stars} 星`);

function Star({ isLit, size }: { isLit: boolean; size: number }): ReactElement {
  const { tones, quiet } = usePalette();
  return <Icon name={isLit ? 'star' : 'star-border'} color={isLit ? tones.caution.ink : quiet} size={size} />;
}

export function GivenRating({ rating }: { rating: number }): ReactElement {
  return (
    <Cluster gap="xs">
      {scale.map(stars => (
        <Star key={stars} isLit={stars <= rating} size={20} />
      ))}
      <Words size="small" tone="quiet">
        {phrase(`Rated ${outOf(rating).en}`, `已评 ${outOf(rating).zh}`)}
      </Words>
    </Cluster>
  );
}

export function RatingForm({ ticket: { id, closesAt } }: { ticket: Ticket }): ReactElement {
  const [rating, setRating] = useState(0);
  const until = useCommunityTime().moment(closesAt!);
  const send = useAction(() => call(ticketApi.rate, { params: { id }, body: { rating } }), {
    success: phrase('Thank you', '感谢您的评价'),
  });
  return (
    <Panel gap="sm">
      <Words role="heading" weight="medium" center>
        {phrase('How did it go?', '您对处理结果满意吗？')}
      </Words>
      <View role="radiogroup" style={styles.stars}>
        {scale.map(stars => (
          <Tappable
            key={stars}
            role="radio"
            label={outOf(stars)}
            checked={stars === rating}
            onPress={() => setRating(stars)}
            style={styles.star}
          >
            <Star isLit={stars <= rating} size={36} />
          </Tappable>
        ))}
      </View>
      <ActionButton
        label={phrase('Send the rating', '提交评价')}
        disabled={rating === 0}
        busy={send.isBusy}
        onPress={send.run}
      />
      <Words size="small" tone="quiet" center>
        {phrase(
          `If you do not rate it, it closes by itself: ${until.en}.`,
          `如未评价，将于${until.zh} 自动关闭。`,
        )}
      </Words>
    </Panel>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: { alignItems: 'center', justifyContent: 'center' },
});

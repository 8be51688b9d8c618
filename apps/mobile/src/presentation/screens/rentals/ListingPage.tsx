import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { rentalApi, type Listing } from '@smart-community/core/rentals/api';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { call } from '../../../data/api';
import { ActionButton } from '../../components/Buttons';
import { Cluster, Panel, Stack } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Photo } from '../../components/Photo';
import { Loaded } from '../../components/States';
import { Callout, Tag } from '../../components/Tag';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useAccount, useCommunityTime, useMay } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { useReply } from '../../hooks/replies';
import { useGo, type Screens } from '../../navigation/types';
import { closedTag, rentLabel, sizeLabel } from './wording';

const photoLabel = (index: number): ReturnType<typeof phrase> =>
  phrase(`Photo ${index + 1}`, `照片 ${index + 1}`);

function Gallery({ photos }: Pick<Listing, 'photos'>): ReactElement | null {
  const [shown, show] = useState(0);
  if (!photos[shown]) return null;
  return (
    <Stack>
      <Photo url={photos[shown]} label={photoLabel(shown)} size="full" style={styles.large} />
      {photos.length > 1 && (
        <Cluster>
          {photos.map((url, index) => (
            <Tappable
              key={url}
              role="radio"
              checked={index === shown}
              label={photoLabel(index)}
              onPress={() => show(index)}
            >
              <Photo
                url={url}
                label={photoLabel(index)}
                style={[styles.small, index !== shown && styles.dimmed]}
              />
            </Tappable>
          ))}
        </Cluster>
      )}
    </Stack>
  );
}

function CloseButton({ id, isOwn }: { id: string; isOwn: boolean }): ReactElement {
  const go = useGo();
  const label = isOwn ? phrase('Close the listing', '下架房源') : phrase('Take it down', '强制下架');
  const { run, isBusy } = useAction(
    () => call(isOwn ? rentalApi.close : rentalApi.takeDown, { params: { id } }),
    {
      ask: {
        title: phrase('Close this listing?', '下架该房源？'),
        message: phrase('Its photos are deleted and its enquiries end.', '照片将被删除，相关咨询将结束。'),
        action: label,
        isDestructive: true,
      },
      success: phrase('Listing closed', '房源已下架'),
      onDone: () => go.goBack(),
    },
  );
  return <ActionButton variant="danger" label={label} busy={isBusy} onPress={run} />;
}

export default function ListingPage({ id }: Screens['Listing']): ReactElement {
  const go = useGo();
  const { moment } = useCommunityTime();
  const reply = useReply(rentalApi.get, { params: { id } });
  const isOwn = reply.data?.ownerId === useAccount().user.id;
  const isOpen = reply.data?.status === 'open';
  const mayClose = useMay()(rentalApi.takeDown.access) || isOwn;
  const enquiry = useAction(() => call(rentalApi.enquire, { params: { id } }), {
    onDone: thread => go.navigate('Chat', { id: thread.id }),
  });
  return (
    <Page
      title={phrase('Home to let', '房源详情')}
      reply={reply}
      footer={
        isOpen &&
        !isOwn && (
          <ActionButton
            icon="chat"
            label={phrase('Ask the owner', '咨询房东')}
            busy={enquiry.isBusy}
            onPress={enquiry.run}
          />
        )
      }
    >
      <Loaded reply={reply}>
        {listing => (
          <>
            <Gallery photos={listing.photos} />
            <Panel gap="xs" style={styles.facts}>
              {!isOpen && <Tag {...closedTag} />}
              <Words size="headline" weight="bold" tone="brand">
                {rentLabel(listing)}
              </Words>
              <Words size="lead">{sizeLabel(listing)}</Words>
              <Words>{unitLabel(listing.unit)}</Words>
              <Words size="small" tone="quiet">
                {joinPhrases([phrase('Listed', '发布于'), moment(listing.createdAt)], ' ')}
              </Words>
            </Panel>
            {isOpen && (
              <Callout
                icon="lock"
                words={phrase(
                  'Contact is through the app only. No phone number is shown to either side.',
                  '仅通过应用联系，双方的电话号码均不会显示。',
                )}
              />
            )}
            {isOpen && mayClose && <CloseButton id={id} isOwn={isOwn} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  large: { width: '100%', aspectRatio: 4 / 3, maxHeight: 400 },
  small: { width: 56, height: 56 },
  dimmed: { opacity: 0.55 },
  facts: { alignItems: 'flex-start' },
});

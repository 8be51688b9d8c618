import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { rentalApi } from '@smart-community/core/rentals/api';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { call } from '../../../data/api';
import { AskFirstButton } from '../../components/AskFirstButton';
import { ActionButton } from '../../components/Buttons';
import { Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { PhotoWall } from '../../components/PhotoWall';
import { Loaded } from '../../components/States';
import { Callout, Tag } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useAccount, useCommunityTime, useMay } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { useReply } from '../../hooks/replies';
import { useGo, type Screens } from '../../navigation/types';
import { closedTag, rentLabel, sizeLabel } from './wording';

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
            <PhotoWall urls={listing.photos} />
            <Panel gap="xs" style={styles.facts}>
              {!isOpen && <Tag {...closedTag} />}
              <Words size="headline" weight="bold" tone="brand">
                {rentLabel(listing)}
              </Words>
              <Words size="lead">{sizeLabel(listing)}</Words>
              <Words>{unitLabel(listing.unit)}</Words>
              <Words size="small" tone="quiet">
                {joinPhrases([phrase('Listed:', '发布于'), moment(listing.createdAt)], ' ')}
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
            {isOpen && mayClose && (
              <AskFirstButton
                label={isOwn ? phrase('Close the listing', '下架房源') : phrase('Take it down', '强制下架')}
                question={phrase('Close this listing?', '下架该房源？')}
                consequence={phrase(
                  'Its photos are deleted and its enquiries end.',
                  '照片将被删除，相关咨询将结束。',
                )}
                act={() => call(isOwn ? rentalApi.close : rentalApi.takeDown, { params: { id } })}
                onDone={() => go.goBack()}
              />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'flex-start' },
});

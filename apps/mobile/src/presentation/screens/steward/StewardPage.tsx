import { chatApi } from '@smart-community/core/chat/api';
import { numberLabel } from '@smart-community/core/directory/entries';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { stewardApi, type HomeSteward } from '@smart-community/core/steward/api';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { call } from '../../../data/api';
import { ActionButton } from '../../components/Buttons';
import { Cluster, Panel, Section } from '../../components/Layout';
import { Page } from '../../components/Page';
import { RowGroup } from '../../components/Rows';
import { Loaded, Message } from '../../components/States';
import { useAction } from '../../hooks/action';
import { useList } from '../../hooks/replies';
import { Slot } from '../../navigation/registry';
import { useGo } from '../../navigation/types';
import { ThreadRow } from '../chat/ThreadRow';
import { callNumber } from '../directory/calls';

function StewardCard({ unitId, unit, steward, isMain }: HomeSteward & { isMain: boolean }): ReactElement {
  const go = useGo();
  const chat = useAction(() => call(stewardApi.openChat, { body: { unitId } }), {
    onDone: ({ id }) => go.navigate('Chat', { id }),
  });
  const home = unitLabel(unit);
  const phone = steward?.phone;
  const officeNumbers = (
    <ActionButton
      compact
      variant="tonal"
      icon="call"
      label={phrase('Call the office', '致电物业')}
      onPress={() => go.navigate('Directory')}
    />
  );
  return (
    <Panel>
      {steward ? (
        <Message
          icon="support-agent"
          title={steward.name}
          hint={joinPhrases(
            [phrase(`Steward of ${home.en}`, `${home.zh} 的管家`), phone && numberLabel(phone)],
            '\n',
          )}
        >
          <Cluster style={styles.actions}>
            <ActionButton
              compact
              icon="chat"
              label={phrase('Chat', '聊天')}
              busy={chat.isBusy}
              onPress={chat.run}
            />
            {phone ? (
              <ActionButton
                compact
                variant="tonal"
                icon="call"
                label={phrase('Call', '致电')}
                onPress={() => callNumber(phone)}
              />
            ) : (
              officeNumbers
            )}
            {isMain && <Slot name="stewardAction" props={{}} />}
          </Cluster>
        </Message>
      ) : (
        <Message
          icon="support-agent"
          tone="neutral"
          title={phrase('No steward yet', '暂无管家')}
          hint={phrase(`The office has not assigned one to ${home.en}.`, `物业尚未为 ${home.zh} 分配管家。`)}
        >
          {officeNumbers}
        </Message>
      )}
    </Panel>
  );
}

export default function StewardPage(): ReactElement {
  const homes = useList(stewardApi.mine);
  const threads = useList(chatApi.list, { query: { kind: 'steward', side: 'asker' }, all: true }).data ?? [];
  return (
    <Page title={phrase('Steward', '管家')} reply={homes}>
      <Loaded reply={homes}>
        {all => all.map((home, index) => <StewardCard key={home.unitId} {...home} isMain={index === 0} />)}
      </Loaded>
      {threads.length > 0 && (
        <Section title={phrase('Conversations', '对话')}>
          <RowGroup>
            {threads.map(thread => (
              <ThreadRow key={thread.id} {...thread} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'center' } });

import { conventionApi, type Convention } from '@smart-community/core/conventions/api';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement, ReactNode } from 'react';
import { call } from '../../../data/api';
import { ActionButton } from '../../components/Buttons';
import { OnlineOnly } from '../../components/OnlineOnly';
import { Frame } from '../../components/Page';
import { Loaded } from '../../components/States';
import { Callout } from '../../components/Tag';
import { useCommunityTime } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { useReply } from '../../hooks/replies';
import { RichTextView } from '../rich-text/RichTextView';
import { ACKNOWLEDGED, CONVENTIONS, versionName } from './wording';

function Acknowledgement({ id, isCurrent, acknowledgedAt }: Convention): ReactElement {
  const { moment } = useCommunityTime();
  const { run, isBusy } = useAction(() => call(conventionApi.acknowledge, { params: { id } }));
  if (!isCurrent)
    return <Callout tone="caution" words={phrase('A newer version is in force.', '此版本已被新版取代。')} />;
  if (acknowledgedAt)
    return (
      <Callout tone="good" icon="check-circle" words={joinPhrases([ACKNOWLEDGED, moment(acknowledgedAt)])} />
    );
  return (
    <OnlineOnly>
      {disabled => (
        <ActionButton
          label={phrase('I have read and agree', '我已阅读并同意')}
          disabled={disabled}
          busy={isBusy}
          onPress={run}
        />
      )}
    </OnlineOnly>
  );
}

export function ConventionReader({ id, actions }: { id: string; actions: ReactNode }): ReactElement {
  const { moment } = useCommunityTime();
  const reply = useReply(conventionApi.get, { params: { id } });
  return (
    <Frame
      title={CONVENTIONS}
      reply={reply}
      actions={actions}
      footer={reply.data && <Acknowledgement {...reply.data} />}
    >
      <Loaded reply={reply}>
        {({ version, body, publishedAt, acknowledgements: count }) => (
          <RichTextView
            title={versionName(version)}
            detail={joinPhrases([
              moment(publishedAt),
              count !== null && phrase(`Acknowledged by ${count}`, `${count} 人已确认`),
            ])}
            body={body}
          />
        )}
      </Loaded>
    </Frame>
  );
}

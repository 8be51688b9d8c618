import type { Consent } from '@smart-community/core/care/guardians';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ActionButton, IconButton } from '../../components/Buttons';
import { Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Message } from '../../components/States';
import { Callout, type TagProps } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useCommunityTime } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { useGo } from '../../navigation/types';

export function consentTag({ status, mayConsent }: Consent): TagProps {
  if (status === 'active') return { label: phrase('On', '已开启'), tone: 'good' };
  return mayConsent
    ? { label: phrase('Answer', '待您答复'), tone: 'caution' }
    : { label: phrase('Waiting', '等待同意'), tone: 'neutral' };
}

interface ConsentPanelProps {
  consent: Consent;
  /** Exactly what agreeing allows. */
  terms: Phrase;
  agree(): Promise<unknown>;
}

/** The terms, then the button that agrees to them, or who agreed and when. */
export function ConsentPanel({ consent, terms, agree }: ConsentPanelProps): ReactElement {
  const { consentAt, consentByName, mayConsent } = consent;
  const { moment } = useCommunityTime();
  const accept = useAction(agree, { success: phrase('Agreed', '已同意') });
  return (
    <Panel>
      <Words>{terms}</Words>
      {consentAt ? (
        <Words size="small" tone="good">
          {joinPhrases([phrase('Consent given', '已同意'), consentByName, moment(consentAt)])}
        </Words>
      ) : mayConsent ? (
        <ActionButton label={phrase('Agree', '同意')} busy={accept.isBusy} onPress={accept.run} />
      ) : (
        <Callout
          tone="caution"
          words={phrase(
            'Nothing starts until they agree. For someone with no account, the head of the household decides.',
            '对方同意后才会开始。没有账号的家人由户主决定。',
          )}
        />
      )}
    </Panel>
  );
}

export function AlertsButton(): ReactElement {
  const go = useGo();
  return (
    <IconButton
      icon="notifications-none"
      label={phrase('Care alerts', '关怀警报')}
      onPress={() => go.navigate('CareAlerts')}
    />
  );
}

/** For a link or an enrolment that someone else ended while it was on screen. */
export function EndedPage({ title }: { title: Phrase }): ReactElement {
  return (
    <Page title={title}>
      <Message
        icon="link-off"
        title={phrase('This has ended', '已结束')}
        hint={phrase('Go back to see the others.', '请返回查看其他家人。')}
      />
    </Page>
  );
}

export const silenceLabel = phrase('Alert after hours without access', '无通行多少小时后提醒');
export const silenceHint = phrase('From 6 to 72.', '6 至 72 小时。');

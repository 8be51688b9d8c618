import { guardianApi, linkChange, type GuardianLink } from '@smart-community/core/care/guardians';
import { methodNames, resultNames } from '@smart-community/core/doors/desk';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { AskFirstButton } from '../../components/AskFirstButton';
import { SubmitButton, TextField } from '../../components/forms/Fields';
import { Panel, Section } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Row, RowGroup } from '../../components/Rows';
import { Loaded } from '../../components/States';
import { Words } from '../../components/Words';
import { useAccount, useCommunityTime } from '../../hooks/account';
import { useApiForm } from '../../hooks/form';
import { useList } from '../../hooks/replies';
import { useGo, type Screens } from '../../navigation/types';
import { useKeptFresh } from '../door-desk/keep-fresh';
import { ConsentPanel, EndedPage, silenceHint, silenceLabel } from './parts';

const title = phrase('Family Guardianship', '家人守护');

function SilenceSetting({ link: { id, silenceHours } }: { link: GuardianLink }): ReactElement {
  const form = useApiForm({
    schema: linkChange,
    defaults: { silenceHours },
    send: body => call(guardianApi.update, { params: { id }, body }),
    success: phrase('Saved', '已保存'),
  });
  return (
    <Panel>
      <TextField
        form={form}
        name="silenceHours"
        label={silenceLabel}
        hint={silenceHint}
        inputMode="numeric"
      />
      <SubmitButton form={form} variant="tonal" label={phrase('Save', '保存')} />
    </Panel>
  );
}

function LastEvents({ id }: { id: string }): ReactElement {
  const { moment } = useCommunityTime();
  // Someone else's whereabouts must not outlast their consent on this phone.
  const events = useList(guardianApi.events, { params: { id }, stored: false });
  useKeptFresh(guardianApi.events);
  return (
    <Section title={phrase('Last access events', '最近通行记录')}>
      <Loaded reply={events}>
        {items =>
          items.length === 0 ? (
            <Words tone="quiet">{phrase('None since consent was given.', '同意以来暂无记录。')}</Words>
          ) : (
            <RowGroup>
              {items.map(event => (
                <Row
                  key={event.id}
                  title={event.doorName}
                  detail={joinPhrases([moment(event.at), methodNames[event.method]])}
                  tag={{ label: resultNames[event.result], tone: event.result === 'ok' ? 'good' : 'caution' }}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Section>
  );
}

function LinkDetails({ link }: { link: GuardianLink }): ReactElement {
  const go = useGo();
  const { user } = useAccount();
  const { id, guardianName: guardian, wardName: ward, silenceHours: hours } = link;
  const params = { id };
  const isGuardian = link.guardianId === user.id;
  const isActive = link.status === 'active';
  const ending = isActive
    ? phrase('End the link', '解除守护')
    : isGuardian
      ? phrase('Withdraw the request', '撤回请求')
      : phrase('Decline', '拒绝');
  return (
    <>
      {isActive && (isGuardian || link.wardId === user.id) && <LastEvents id={id} />}
      {isGuardian && <SilenceSetting link={link} />}
      <ConsentPanel
        consent={link}
        terms={phrase(
          `${guardian} sees which doors ${ward} uses and when, from the time of consent, and is alerted after ${hours} h without any. ${guardian} can also set up Smart Care with further consent, and gets its alerts. Either side can end this at any time.`,
          `自同意之时起，${guardian} 可查看 ${ward} 何时使用了哪扇门，${hours} 小时无通行时会收到提醒；经另行同意还可设置智慧关怀，并接收其警报。双方均可随时解除。`,
        )}
        agree={() => call(guardianApi.accept, { params })}
      />
      <AskFirstButton
        label={ending}
        question={phrase(`${ending.en}?`, `${ending.zh}？`)}
        consequence={phrase('The other side is told.', '对方会收到通知。')}
        act={() => call(guardianApi.end, { params })}
        onDone={() => go.goBack()}
      />
    </>
  );
}

export default function GuardianLinkPage({ id }: Screens['GuardianLink']): ReactElement {
  const links = useList(guardianApi.list, { all: true });
  const link = links.data?.find(each => each.id === id);
  if (links.data && !link) return <EndedPage title={title} />;
  return (
    <Page title={link?.wardName || title} reply={links}>
      <Loaded reply={links}>{() => link && <LinkDetails link={link} />}</Loaded>
    </Page>
  );
}

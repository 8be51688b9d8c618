import type { Listing } from '@smart-community/core/directory/answering';
import { contactCard } from '@smart-community/core/directory/contact-card';
import {
  directoryApi,
  numberLabel,
  reportInput,
  reportReasonNames,
} from '@smart-community/core/directory/entries';
import { describeHoliday } from '@smart-community/core/directory/written-hours';
import { buildingLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { describeHours } from '@smart-community/core/weekly-hours';
import { useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { shareFile, shareText, type Shared } from '../../../infrastructure/share';
import { ActionButton } from '../../components/Buttons';
import { ChoiceField, SubmitButton, TextField } from '../../components/forms/Fields';
import { Stack } from '../../components/Layout';
import { optionsOf } from '../../components/Pills';
import { Row, RowGroup } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';
import { Words } from '../../components/Words';
import { useAccount, useCommunityTime } from '../../hooks/account';
import { useSay } from '../../hooks/appearance';
import { useApiForm } from '../../hooks/form';
import { showToast } from '../../stores/feedback';
import { copyLabel, copyNumber } from './calls';
import { callLabel, membersOnlyLabel, summaryOf } from './wording';

const reportLabel = phrase('Report a wrong number', '反馈号码问题');

function ReportForm({ id, onDone }: { id: string; onDone(): void }): ReactElement {
  const form = useApiForm({
    schema: reportInput,
    defaults: { reason: 'wrong_number', note: '' },
    draft: `phone-report.${id}`,
    send: body => call(directoryApi.report, { params: { id }, body }),
    success: phrase('Thank you. The office will check it', '感谢反馈，物业会尽快核对'),
    onDone,
  });
  return (
    <>
      <ChoiceField
        form={form}
        name="reason"
        label={phrase('What is wrong?', '问题类型')}
        options={optionsOf(reportReasonNames)}
      />
      <TextField form={form} name="note" label={phrase('Details (optional)', '补充说明（选填）')} multiline />
      <SubmitButton form={form} label={phrase('Send the report', '提交反馈')} />
    </>
  );
}

function Facts({ listing }: { listing: Listing }): ReactElement {
  const { hours, holidays, buildings, note, checkedAt, membersOnly } = listing.entry;
  const { today, moment } = useCommunityTime();
  const facts = [
    hours.length > 0 && describeHours(hours),
    ...holidays.filter(({ last }) => last >= today()).map(describeHoliday),
    buildings.length > 0 &&
      joinPhrases(
        buildings.map(name => buildingLabel(name)),
        ', ',
      ),
    joinPhrases([
      membersOnly && membersOnlyLabel,
      joinPhrases([phrase('Last checked:', '上次核对：'), moment(checkedAt)], ' '),
    ]),
  ];
  return (
    <Stack gap="xs">
      <Words weight="medium" tone={listing.isOpen ? 'good' : 'caution'} selectable>
        {summaryOf(listing)}
      </Words>
      {note !== '' && <Words selectable>{note}</Words>}
      <Words size="small" tone="quiet">
        {joinPhrases(facts, '\n')}
      </Words>
    </Stack>
  );
}

function tellHowItWent(sharing: Promise<Shared>): Promise<unknown> {
  return sharing.then(
    how => how === 'copied' && showToast(phrase('Copied', '已复制')),
    () => showToast(phrase('Could not share it', '分享失败'), 'bad'),
  );
}

interface EntrySheetProps {
  listing: Listing;
  isFavourite: boolean;
  onToggleFavourite(): void;
  onCall(target: Pick<Listing, 'id' | 'line'>): unknown;
  onClose(): void;
}

/** All of one entry, and what can be done with it. */
export function EntrySheet({
  listing,
  isFavourite,
  onToggleFavourite,
  onCall,
  onClose,
}: EntrySheetProps): ReactElement {
  const { id, entry, line, instead } = listing;
  const [isReporting, setReporting] = useState(false);
  const communityName = useAccount().community?.name ?? '';
  const say = useSay();
  // A question cannot show above an open sheet.
  const closing = (action: () => unknown) => (): unknown => (onClose(), action());
  const lines = [
    { ...line, name: '' },
    ...(line === entry ? [] : [{ ...entry, name: say(phrase('Main line', '总机')) }]),
    ...entry.otherNumbers,
  ];
  const asText = joinPhrases(
    [communityName, entry.label, numberLabel(entry), describeHours(entry.hours)],
    '\n',
  );
  const saveCard = (): Promise<Shared> =>
    shareFile(
      new Blob([contactCard(entry, communityName)], { type: 'text/x-vcard' } as BlobOptions),
      `${entry.label.replace(/[\\/:*?"<>|\s]+/g, ' ')}.vcf`,
    );

  if (isReporting) {
    return (
      <Sheet title={joinPhrases([reportLabel, entry.label])} onClose={onClose}>
        <ReportForm id={id} onDone={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={entry.label} onClose={onClose}>
      <Facts listing={listing} />
      {instead && (
        <ActionButton
          icon="call"
          label={callLabel(instead.entry.label)}
          onPress={closing(() => onCall(instead))}
        />
      )}
      {lines.map((each, index) => (
        <ActionButton
          key={index}
          icon="call"
          variant={index === 0 && !instead ? 'primary' : 'tonal'}
          label={joinPhrases([each.name, numberLabel(each)])}
          onPress={closing(() => onCall({ id, line: each }))}
        />
      ))}
      <RowGroup>
        <Row
          icon="star"
          title={phrase('Favourite', '收藏')}
          role="checkbox"
          checked={isFavourite}
          onPress={onToggleFavourite}
        />
        <Row icon="content-copy" title={copyLabel} onPress={closing(() => copyNumber(line))} />
        <Row
          icon="share"
          title={phrase('Share', '分享')}
          onPress={() => tellHowItWent(shareText(say(asText))).then(onClose)}
        />
        <Row
          icon="person-add"
          title={phrase('Save as a contact', '存为联系人')}
          onPress={() => tellHowItWent(saveCard()).then(onClose)}
        />
        <Row icon="flag" tone="caution" title={reportLabel} onPress={() => setReporting(true)} />
      </RowGroup>
    </Sheet>
  );
}

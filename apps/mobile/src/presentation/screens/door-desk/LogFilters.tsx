import type { EventFilter } from '@smart-community/core/doors/api';
import { deskApi, resultNames } from '@smart-community/core/doors/desk';
import type { AccessResult } from '@smart-community/core/doors/outcomes';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { ActionButton, IconButton } from '../../components/Buttons';
import { CalendarBox } from '../../components/forms/CalendarBox';
import { Labelled } from '../../components/forms/Fields';
import { SearchBox } from '../../components/Inputs';
import { Stack } from '../../components/Layout';
import { noMatches } from '../../components/ListPage';
import { optionsOf, Pills } from '../../components/Pills';
import { Row, RowGroup } from '../../components/Rows';
import { Loaded } from '../../components/States';
import { Words } from '../../components/Words';
import type { Wording } from '../../hooks/appearance';
import { useList, type Reply } from '../../hooks/replies';
import { useSettled } from '../../hooks/timing';
import { describePerson, personSearchLabel } from './person-words';

/** The filter, with the names of what it picked. */
export type LogChoice = EventFilter & { doorName?: string; userName?: string };

const SUGGESTIONS = 6;
const results = optionsOf<AccessResult | 'any'>({ any: phrase('All', '全部'), ...resultNames });

interface PickerProps<Item> {
  label: Wording;
  picked: string | undefined;
  typed: string;
  onType(text: string): void;
  found: Reply<Item[]>;
  detailOf?(item: Item): Wording;
  onPick(item: Item | undefined): void;
}

function Picker<Item extends { id: string; name: string }>(props: PickerProps<Item>): ReactElement {
  const { label, picked, typed, onType, found, detailOf, onPick } = props;
  if (picked !== undefined) {
    const clear = phrase(`Stop filtering by ${picked}`, `取消筛选 ${picked}`);
    return (
      <Row title={picked} end={<IconButton icon="close" label={clear} onPress={() => onPick(undefined)} />} />
    );
  }
  const suggestions = (items: Item[]): ReactElement =>
    items.length === 0 ? (
      <Words tone="quiet">{noMatches.title}</Words>
    ) : (
      <RowGroup>
        {items.slice(0, SUGGESTIONS).map(item => (
          <Row key={item.id} title={item.name} detail={detailOf?.(item)} onPress={() => onPick(item)} />
        ))}
      </RowGroup>
    );
  return (
    <>
      <SearchBox label={label} value={typed} onChange={onType} />
      {typed.trim() !== '' && <Loaded reply={found}>{suggestions}</Loaded>}
    </>
  );
}

export function LogFilters({
  choice,
  onChange,
}: {
  choice: LogChoice;
  onChange(choice: LogChoice): void;
}): ReactElement {
  const [[door, person], setTyped] = useState<[string, string]>(['', '']);
  const [doorSearch, personSearch] = [useSettled(door.trim()), useSettled(person.trim())];
  const doors = useList(deskApi.board, { query: { search: doorSearch }, enabled: doorSearch !== '' });
  const people = useList(deskApi.findPeople, {
    query: { search: personSearch },
    enabled: personSearch !== '',
  });
  const change = (part: LogChoice): void => {
    setTyped(['', '']);
    onChange({ ...choice, ...part });
  };
  const days = [
    ['from', phrase('First day', '开始日期')],
    ['to', phrase('Last day', '结束日期')],
  ] as const;
  return (
    <Stack gap="md">
      <Labelled label={phrase('Result', '结果')}>
        <Pills<AccessResult | 'any'>
          options={results}
          value={choice.result ?? 'any'}
          onChange={result => change({ result: result === 'any' ? undefined : result })}
        />
      </Labelled>
      <Labelled label={phrase('Door', '门禁')}>
        <Picker
          label={phrase('Find a door', '查找门禁')}
          picked={choice.doorName}
          typed={door}
          onType={text => setTyped([text, ''])}
          found={doors}
          onPick={picked => change({ doorId: picked?.id, doorName: picked?.name })}
        />
      </Labelled>
      <Labelled label={phrase('Person', '人员')}>
        <Picker
          label={personSearchLabel}
          picked={choice.userName}
          typed={person}
          onType={text => setTyped(['', text])}
          found={people}
          detailOf={describePerson}
          onPick={picked => change({ userId: picked?.userId, userName: picked?.name })}
        />
      </Labelled>
      {days.map(([end, label]) => (
        <Labelled key={end} label={label}>
          <CalendarBox
            label={label}
            mode="date"
            value={choice[end] ?? ''}
            onChange={date => change({ [end]: date || undefined })}
          />
        </Labelled>
      ))}
      {Object.values(choice).some(Boolean) && (
        <ActionButton
          variant="quiet"
          label={phrase('Clear the filters', '清除筛选')}
          onPress={() => onChange({})}
        />
      )}
    </Stack>
  );
}

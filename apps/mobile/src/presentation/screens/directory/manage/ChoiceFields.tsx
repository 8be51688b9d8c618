import { numberLabel, type ServicePhone } from '@smart-community/core/directory/entries';
import type { EntryInput } from '@smart-community/core/directory/manage';
import { matcherFor } from '@smart-community/core/directory/search';
import { buildingLabel, unitApi } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { describeHours } from '@smart-community/core/weekly-hours';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ActionButton } from '../../../components/Buttons';
import { ChoiceField, Labelled } from '../../../components/forms/Fields';
import { SearchBox } from '../../../components/Inputs';
import { Row, RowGroup } from '../../../components/Rows';
import { Sheet } from '../../../components/Sheet';
import { useAccount } from '../../../hooks/account';
import type { Form } from '../../../hooks/form';
import { useList } from '../../../hooks/replies';
import { searchLabel } from '../wording';

/** A longer list is narrowed by searching. */
const MAX_CHOICES = 20;

export function BuildingsField({ form }: { form: Form<EntryInput> }): ReactElement | null {
  const known = useList(unitApi.buildings, { params: { id: useAccount().community!.id } }).data ?? [];
  const chosen = useWatch({ control: form.control, name: 'buildings' }) ?? [];
  const names = [...new Set([...known.map(({ building }) => building), ...chosen])];
  if (names.length < 2 && chosen.length === 0) return null;
  return (
    <ChoiceField
      form={form}
      name="buildings"
      label={phrase('Buildings it serves', '服务楼栋')}
      hint={phrase('With none chosen, it serves them all.', '不选即为全部楼栋。')}
      options={names.map(value => ({ value, label: buildingLabel(value) }))}
    />
  );
}

export function FallbackField({
  form,
  others,
}: {
  form: Form<EntryInput>;
  others: ServicePhone[];
}): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'fallbackId' });
  const [search, setSearch] = useState<string | null>(null);
  const label = phrase('When closed, call', '休息时改拨');
  const nobody = phrase('Nobody else', '不改拨');
  const choose = (id: string | null): void => {
    field.onChange(id);
    setSearch(null);
  };
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <ActionButton
        variant="outline"
        icon="phone-forwarded"
        label={others.find(({ id }) => id === field.value)?.label ?? nobody}
        onPress={() => setSearch('')}
      />
      {search !== null && (
        <Sheet title={label} onClose={() => setSearch(null)}>
          <SearchBox label={searchLabel} value={search} onChange={setSearch} />
          <RowGroup>
            <Row title={nobody} checked={!field.value} onPress={() => choose(null)} />
            {others
              .filter(matcherFor(search))
              .slice(0, MAX_CHOICES)
              .map(entry => (
                <Row
                  key={entry.id}
                  title={entry.label}
                  detail={joinPhrases([numberLabel(entry), describeHours(entry.hours)])}
                  checked={entry.id === field.value}
                  onPress={() => choose(entry.id)}
                />
              ))}
          </RowGroup>
        </Sheet>
      )}
    </Labelled>
  );
}

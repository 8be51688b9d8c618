import { unitApi, unitLabel, type UnitAddress } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { useList } from '../../hooks/replies';
import { useSettled } from '../../hooks/timing';
import { SearchBox } from '../Inputs';
import { Stack } from '../Layout';
import { Row, RowGroup } from '../Rows';
import { Loaded } from '../States';
import { Words } from '../Words';

export type PickedUnit = UnitAddress & { id: string };

interface UnitPickerProps {
  value: PickedUnit[];
  onChange(units: PickedUnit[]): void;
  /** Picking one unit replaces the last. */
  single?: boolean;
}

/** Lets staff find units among thousands. Those already picked stay listed above the matches. */
export function UnitPicker({ value, onChange, single }: UnitPickerProps): ReactElement {
  const [search, setSearch] = useState('');
  const matches = useList(unitApi.list, { query: { search: useSettled(search), limit: 5 } });
  const isPicked = (unit: PickedUnit): boolean => value.some(({ id }) => id === unit.id);
  const toggle = (unit: PickedUnit): void =>
    onChange(single ? [unit] : isPicked(unit) ? value.filter(({ id }) => id !== unit.id) : [...value, unit]);
  return (
    <Stack>
      <SearchBox label={phrase('Find a unit', '查找房屋')} value={search} onChange={setSearch} />
      <Loaded reply={matches}>
        {units => (
          <>
            <RowGroup>
              {[...value.filter(({ id }) => !units.some(unit => unit.id === id)), ...units].map(unit => (
                <Row
                  key={unit.id}
                  title={unitLabel(unit)}
                  role={single ? 'radio' : 'checkbox'}
                  checked={isPicked(unit)}
                  onPress={() => toggle(unit)}
                />
              ))}
            </RowGroup>
            {(units.length === 0 || matches.hasMore) && (
              <Words size="small" tone="quiet">
                {matches.hasMore
                  ? phrase('Search to find others.', '搜索以查找其他房屋。')
                  : phrase('No unit was found. Add it under Units.', '未找到房屋，请先在“房屋”中添加。')}
              </Words>
            )}
          </>
        )}
      </Loaded>
    </Stack>
  );
}

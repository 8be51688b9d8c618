import type { BuildingPick, DoorKind } from '@smart-community/core/doors/access';
import { doorKindNames, type doorInput } from '@smart-community/core/doors/registry';
import { buildingLabel, unitApi } from '@smart-community/core/people/units';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { z } from 'zod';
import { Labelled } from '../../components/forms/Fields';
import { UnitPicker, type PickedUnit } from '../../components/forms/UnitPicker';
import { optionsOf, Pills } from '../../components/Pills';
import { useAccount } from '../../hooks/account';
import type { Form } from '../../hooks/form';
import { useList } from '../../hooks/replies';

/** `units` holds the addresses behind `unitIds`, for showing them. */
export type DoorValues = z.input<typeof doorInput> & { units?: PickedUnit[] };

export const kindHints: Record<DoorKind, Phrase> = {
  common: phrase('Every active member can open it, as with a gate.', '所有成员均可开门，如小区大门。'),
  shared: phrase(
    'The buildings and units that you pick can open it, as with a lobby.',
    '所选楼栋和房屋的住户可开门，如单元门。',
  ),
  home: phrase(
    'One household can open it. Staff cannot while it is occupied.',
    '仅本户可开门，入住后员工也不能打开。',
  ),
  staff: phrase('Only staff can open it.', '仅员工可开门。'),
};

const keyOf = ({ building, entrance = '' }: { building: string; entrance?: string | undefined }): string =>
  `${building}\t${entrance}`;

function BuildingChoices({ form }: { form: Form<DoorValues> }): ReactElement {
  const { field } = useController({ control: form.control, name: 'buildings' });
  const known = useList(unitApi.buildings, { params: { id: useAccount().community!.id } }).data ?? [];
  const picks = new Map<string, BuildingPick>(
    known
      .flatMap(({ building, entrance }) => [
        { building, entrance: '' },
        { building, entrance },
      ])
      .map(pick => [keyOf(pick), pick]),
  );
  const chosen = field.value ?? [];
  const toggle = (key: string): void =>
    field.onChange(
      chosen.some(pick => keyOf(pick) === key)
        ? chosen.filter(pick => keyOf(pick) !== key)
        : [...chosen, picks.get(key)],
    );
  return (
    <Labelled
      label={phrase('Buildings and entrances', '楼栋和单元')}
      hint={phrase('Units added there later are included.', '以后添加的房屋会自动包含在内。')}
    >
      <Pills
        options={[...picks].map(([value, pick]) => ({
          value,
          label: buildingLabel(pick.building, pick.entrance),
        }))}
        value={chosen.map(keyOf)}
        onChange={toggle}
      />
    </Labelled>
  );
}

/** The door's kind, and whom it admits. */
export function AudienceFields({ form }: { form: Form<DoorValues> }): ReactElement {
  const { field: kind } = useController({ control: form.control, name: 'kind' });
  const { field: units } = useController({ control: form.control, name: 'units' });
  const { field: unitIds, fieldState } = useController({ control: form.control, name: 'unitIds' });

  function pickUnits(picked: PickedUnit[]): void {
    units.onChange(picked);
    unitIds.onChange(picked.map(({ id }) => id));
  }
  function changeKind(next: DoorKind): void {
    if (next === kind.value) return;
    form.setValue('buildings', []);
    kind.onChange(next);
    pickUnits([]);
  }

  const isHome = kind.value === 'home';
  return (
    <>
      <Labelled label={phrase('Kind', '类型')} hint={kindHints[kind.value]}>
        <Pills options={optionsOf(doorKindNames)} value={kind.value} onChange={changeKind} />
      </Labelled>
      {kind.value === 'shared' && <BuildingChoices form={form} />}
      {(isHome || kind.value === 'shared') && (
        <Labelled
          label={isHome ? phrase('Unit', '房屋') : phrase('Single units', '单独的房屋')}
          error={fieldState.error?.message}
        >
          <UnitPicker value={units.value ?? []} onChange={pickUnits} single={isHome} />
        </Labelled>
      )}
    </>
  );
}

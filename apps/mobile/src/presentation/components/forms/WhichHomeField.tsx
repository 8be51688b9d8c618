import { unitLabel } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useAccount } from '../../hooks/account';
import { ChoiceField, type FieldProps } from './Fields';

/** The field's default: the unit that the person lives in, or else their first. */
export function useUsualUnitId(): string | null {
  const { homes } = useAccount();
  return (homes.find(({ livesHere }) => livesHere) ?? homes[0])?.unitId ?? null;
}

/** Holds a unit's id, and is drawn only for someone with several homes. */
export function WhichHomeField<Values extends FieldValues>(
  field: Omit<FieldProps<Values>, 'label'>,
): ReactElement | null {
  const options = useAccount().homes.map(({ unitId, unit }) => ({ value: unitId, label: unitLabel(unit!) }));
  if (options.length < 2) return null;
  return <ChoiceField {...field} label={phrase('Which home', '房屋')} options={options} />;
}

import { phrase } from '@smart-community/core/phrase';
import { plateFormat } from '@smart-community/core/vehicles/plate';
import type { ReactElement } from 'react';
import { Callout } from '../../components/Tag';

export function UnusualPlateNote({ plate }: { plate: string }): ReactElement | null {
  if (plateFormat(plate) !== 'other') return null;
  return (
    <Callout
      tone="caution"
      words={phrase(
        'This is not an ordinary or new-energy plate. It can be used, but check it against the car.',
        '这不是普通或新能源号牌的格式。可以使用，但请与车辆核对。',
      )}
    />
  );
}

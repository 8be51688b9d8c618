import { calendarDate } from '@smart-community/core/api/fields';
import { phrase } from '@smart-community/core/phrase';
import { addDays } from '@smart-community/core/time';
import type { ReactElement } from 'react';
import { CalendarBox } from '../../components/forms/CalendarBox';
import { Labelled } from '../../components/forms/Fields';
import { Pills } from '../../components/Pills';
import { useCommunityTime } from '../../hooks/account';

const label = phrase('Date', '日期');

/** The next few days at a tap, and any other from the calendar. */
export function DayPicker({ date, onChange }: { date: string; onChange(date: string): void }): ReactElement {
  const { today, day } = useCommunityTime();
  const nearDays = [0, 1, 2, 3].map(ahead => addDays(today(), ahead));
  return (
    <Labelled label={label}>
      <Pills
        options={nearDays.map(value => ({ value, label: day(value) }))}
        value={date}
        onChange={onChange}
      />
      <CalendarBox
        label={label}
        mode="date"
        value={date}
        onChange={typed => calendarDate.safeParse(typed).success && onChange(typed)}
      />
    </Labelled>
  );
}

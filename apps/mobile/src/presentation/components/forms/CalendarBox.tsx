import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { useCommunityTime } from '../../hooks/account';
import { usePalette, useSay, type Wording } from '../../hooks/appearance';
import { inputBox } from '../Inputs';
import { Tappable } from '../Tappable';
import { Words } from '../Words';

export interface CalendarBoxProps {
  label: Wording;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`, or empty. It carries no time zone. */
  value: string;
  onChange(value: string): void;
}

/** The system's date or time picker. It works in UTC, so the phone's own zone cannot shift the value. */
export function CalendarBox({ label, mode, value, onChange }: CalendarBoxProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const { card, edge, isDark } = usePalette();
  const { today, day } = useCommunityTime();
  const say = useSay();
  const shown = !value ? phrase('Choose', '请选择') : mode === 'date' ? day(value) : value;
  const start = mode === 'date' ? `${value || today()}T12:00Z` : `${today()}T${value || '12:00'}Z`;
  return (
    <>
      <Tappable
        label={joinPhrases([label, shown], ', ')}
        onPress={() => setOpen(true)}
        style={[inputBox, { backgroundColor: card, borderColor: edge, justifyContent: 'center' }]}
      >
        <Words>{shown}</Words>
      </Tappable>
      <DateTimePicker
        isVisible={isOpen}
        mode={mode}
        date={new Date(start)}
        timeZoneName="UTC"
        is24Hour
        locale={say(phrase('en-GB', 'zh-CN'))}
        isDarkModeEnabled={isDark}
        confirmTextIOS={say(phrase('Done', '确定'))}
        cancelTextIOS={say(phrase('Cancel', '取消'))}
        onCancel={() => setOpen(false)}
        onConfirm={picked => {
          setOpen(false);
          onChange(mode === 'date' ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16));
        }}
      />
    </>
  );
}

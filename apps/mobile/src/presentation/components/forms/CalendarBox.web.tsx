import type { ReactElement } from 'react';
import { usePalette, useSay, useType } from '../../hooks/appearance';
import { inputBox } from '../Inputs';
import type { CalendarBoxProps } from './CalendarBox';

/** What react-native-web gives all other text. */
const SYSTEM_FONTS = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

export function CalendarBox({ label, mode, value, onChange }: CalendarBoxProps): ReactElement {
  const { card, edge, text, isDark } = usePalette();
  const { minHeight, borderRadius, paddingHorizontal } = inputBox;
  return (
    <input
      type={mode}
      aria-label={useSay()(label)}
      value={value}
      onChange={event => onChange(event.target.value)}
      style={{
        minHeight,
        borderRadius,
        boxSizing: 'border-box',
        width: '100%',
        padding: `0 ${paddingHorizontal}px`,
        border: `1px solid ${edge}`,
        background: card,
        color: text,
        colorScheme: isDark ? 'dark' : 'light',
        font: `${useType('body').fontSize}px ${SYSTEM_FONTS}`,
      }}
    />
  );
}

export type Tone = 'brand' | 'good' | 'caution' | 'bad' | 'neutral';

export interface Palette {
  isDark: boolean;
  page: string;
  card: string;
  line: string;
  /** The border of an input, which needs more contrast than a divider. */
  edge: string;
  text: string;
  quiet: string;
  /** Text on a solid `ink`. */
  onInk: string;
  /** The fill of a second-rank button. */
  tonal: string;
  /** Each tone's ink reaches a contrast of 4.5 on its tint, on a card and on the page. */
  tones: Record<Tone, { ink: string; tint: string }>;
}

export const light: Palette = {
  isDark: false,
  page: '#F1F5F9',
  card: '#FFFFFF',
  line: '#E2E8F0',
  edge: '#94A3B8',
  text: '#0F172A',
  quiet: '#475569',
  onInk: '#FFFFFF',
  tonal: '#DBEAFE',
  tones: {
    brand: { ink: '#1E40AF', tint: '#EFF6FF' },
    good: { ink: '#047857', tint: '#D1FAE5' },
    caution: { ink: '#92400E', tint: '#FEF3C7' },
    bad: { ink: '#B91C1C', tint: '#FEE2E2' },
    neutral: { ink: '#475569', tint: '#E2E8F0' },
  },
};

export const dark: Palette = {
  isDark: true,
  page: '#0F172A',
  card: '#1E293B',
  line: '#334155',
  edge: '#64748B',
  text: '#F1F5F9',
  quiet: '#94A3B8',
  onInk: '#0F172A',
  tonal: '#1E3A5F',
  tones: {
    brand: { ink: '#60A5FA', tint: '#1E3A5F' },
    good: { ink: '#34D399', tint: '#064E3B' },
    caution: { ink: '#FBBF24', tint: '#78350F' },
    bad: { ink: '#FECACA', tint: '#7F1D1D' },
    neutral: { ink: '#CBD5E1', tint: '#334155' },
  },
};

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const corner = { sm: 6, md: 12, lg: 16, xl: 24, round: 999 } as const;
export const typeSize = {
  tiny: 11,
  small: 13,
  body: 15,
  lead: 17,
  title: 20,
  headline: 24,
  display: 30,
} as const;

export const TOUCH_TARGET = 44;
/** Content stays this narrow in a wide window. */
export const COLUMN_WIDTH = 760;
/** From this width the tabs move to the side. */
export const DESK_WIDTH = 900;

export const faintShadow = '0 1px 3px rgba(15, 23, 42, 0.08)';
export const raisedShadow = '0 8px 24px rgba(15, 23, 42, 0.16)';

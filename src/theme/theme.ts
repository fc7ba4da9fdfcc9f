const shared = {
  /** Behind white text, in both themes. */
  primaryFill: '#4F46E5',
  dangerFill: '#BE123C',
  onFill: '#FFFFFF',
  gold: '#D4AF37',
  diamond: '#67E8F9',
  onPlan: '#0F172A',
  online: '#6EE7B7',
  offline: '#FCD34D',
  awning: '#FCD34D',
  scrim: '#020617A6',
};

const light = {
  ...shared,
  background: '#F8FAFC',
  card: '#FFFFFF',
  raised: '#F1F5F9',
  text: '#0F172A',
  muted: '#475569',
  mutedOnRaised: '#475569',
  border: '#DBEAFE',
  inputBorder: '#94A3B8',
  track: '#E2E8F0',
  primary: '#4F46E5',
  danger: '#BE123C',
  success: '#047857',
  warning: '#A14A08',
};

const dark: typeof light = {
  ...shared,
  background: '#0F172A',
  card: '#1E293B',
  raised: '#334155',
  text: '#F1F5F9',
  muted: '#94A3B8',
  mutedOnRaised: '#CBD5E1',
  border: '#1E3A8A',
  inputBorder: '#475569',
  track: '#334155',
  primary: '#A5B4FC',
  danger: '#FB7185',
  success: '#10B981',
  warning: '#F59E0B',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

/** The colours that carry a meaning, as text or as a tint. */
export type Tone = 'primary' | 'danger' | 'success' | 'warning' | 'muted';

export interface Theme {
  dark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = {dark: false, colors: light};
export const darkTheme: Theme = {dark: true, colors: dark};

/** The colour at 10%. */
export const tint = (color: string) => `${color}1A`;

export const GUTTER = 16;
export const TOUCH_TARGET = 44;

/** On a tablet, content stays in a column of this width. */
export const MAX_CONTENT_WIDTH = 720;

/** Room at the foot of a scroll view for the add button or a floating bar. */
export const FLOATING_CLEARANCE = 112;

export const shadows = {
  card: '0 1px 3px #0F172A0F',
  floating: '0 6px 18px #0F172A38',
};

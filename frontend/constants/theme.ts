import { Platform, type TextStyle } from 'react-native';

export const colors = {
  page: '#0F172A',
  card: '#1E293B',
  raised: '#334155',
  hairline: 'rgba(255, 255, 255, 0.05)',
  outline: 'rgba(255, 255, 255, 0.12)',
  pressed: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(2, 6, 23, 0.72)',
  veil: 'rgba(15, 23, 42, 0.72)',
  clear: 'rgba(15, 23, 42, 0)',
  text: '#F8FAFC',
  soft: '#CBD5E1',
  secondary: '#94A3B8',
  /** Text and icons on a filled accent. */
  onAccent: '#0F172A',
  primary: '#38BDF8',
  success: '#10B981',
  warning: '#F59E0B',
  // Purple and red are lighter than usual, to reach 4.5:1 on a card.
  purple: '#C084FC',
  danger: '#FB8585',
} as const;

export type Accent = 'primary' | 'success' | 'warning' | 'purple' | 'danger' | 'secondary';
export type Tone = Accent | 'text' | 'soft' | 'onAccent';

/** An accent at 12 %, as a ground for its own icon. */
export const tint = (accent: Accent): string => `${colors[accent]}1F`;

export const space = { xs: 4, sm: 8, gap: 12, md: 16, gutter: 20, lg: 24, xl: 32 } as const;
export const radius = {
  badge: 8,
  tile: 14,
  control: 16,
  row: 20,
  card: 24,
  hero: 32,
  pill: 999,
} as const;
export const size = { target: 44, control: 56, column: 640 } as const;

// The browser draws with a system face until Inter arrives.
const face = (name: string): string =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const fonts = {
  medium: face('InterMedium'),
  bold: face('InterBold'),
  heavy: face('InterHeavy'),
};

export const typography = {
  hero: { fontFamily: fonts.heavy, fontSize: 32, lineHeight: 38, letterSpacing: -1 },
  title: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  headline: { fontFamily: fonts.heavy, fontSize: 24, lineHeight: 29, letterSpacing: -0.6 },
  section: { fontFamily: fonts.heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  row: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  eyebrow: {
    fontFamily: fonts.bold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  badge: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

const lightColors = {
  page: '#F3F6F9',
  pageTop: '#DFE9F4',
  pageBottom: '#ECF4EE',
  surface: '#FFFFFF',
  input: '#F4F6F9',
  inputBorder: '#7F8C9C',
  divider: '#DDE3EA',
  text: '#14202E',
  textSecondary: '#4B5868',
  primary: '#0A5FA8',
  primaryFill: '#E1EFFC',
  /** Text and icons on a solid tone colour. */
  onSolid: '#FFFFFF',
  success: '#0F6B3A',
  successFill: '#DCF5E5',
  warning: '#8A4B00',
  warningFill: '#FDEFCB',
  danger: '#B3201A',
  dangerFill: '#FDE7E4',
  neutral: '#44505F',
  neutralFill: '#E9EDF2',
  heroStart: '#0C70C4',
  heroEnd: '#07457D',
  onHero: '#FFFFFF',
  heroTrack: 'rgba(255, 255, 255, 0.28)',
  heroButtonText: '#0A5FA8',
  scrim: 'rgba(6, 14, 24, 0.55)',
  /** The camera, photo viewer and QR code look the same in both themes. */
  mediaBackground: '#000000',
  onMedia: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** Values for the `boxShadow` style. */
  shadows: Record<'card' | 'raised' | 'bar', string>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    card: '0px 1px 2px rgba(20, 32, 46, 0.06), 0px 6px 16px rgba(20, 32, 46, 0.06)',
    raised: '0px 8px 18px rgba(10, 80, 145, 0.24)',
    bar: '0px -4px 20px rgba(20, 32, 46, 0.12)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...lightColors,
    page: '#0A121C',
    pageTop: '#0D1B2C',
    pageBottom: '#0A1616',
    surface: '#172433',
    input: '#101B28',
    inputBorder: '#6B7C90',
    divider: '#2A3A4C',
    text: '#EEF3F9',
    textSecondary: '#A9B7C8',
    primary: '#7CC0FF',
    primaryFill: '#14344F',
    onSolid: '#06213A',
    success: '#7BDDA3',
    successFill: '#123524',
    warning: '#F7C66B',
    warningFill: '#3B2B0C',
    danger: '#FF9F96',
    dangerFill: '#451A18',
    neutral: '#C3CEDB',
    neutralFill: '#263545',
    scrim: 'rgba(0, 0, 0, 0.66)',
  },
  shadows: {
    card: '0px 1px 2px rgba(0, 0, 0, 0.3)',
    raised: '0px 8px 18px rgba(0, 0, 0, 0.35)',
    bar: '0px -4px 20px rgba(0, 0, 0, 0.5)',
  },
};

/** Returns the pale background that text of the same `tone` is legible on. */
export function getToneFill(theme: Theme, tone: Tone): string {
  return theme.colors[`${tone}Fill`];
}

/** Returns the outline that separates a tone's fill from the page gradient, which is as pale. */
export function getToneOutline(theme: Theme, tone: Tone): string {
  const hexadecimalAlpha = '29';
  return `${theme.colors[tone]}${hexadecimalAlpha}`;
}

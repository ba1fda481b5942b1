import type { TextStyle } from 'react-native';

/** Android resolves a family by file name and iOS by PostScript name; for Lato they are equal. */
export const fonts = { regular: 'Lato-Regular', bold: 'Lato-Bold', black: 'Lato-Black' } as const;

export const typography = {
  display: { fontFamily: fonts.black, fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
  pageTitle: { fontFamily: fonts.black, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.black, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  barTitle: { fontFamily: fonts.black, fontSize: 20, lineHeight: 26 },
  section: { fontFamily: fonts.black, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: fonts.black, fontSize: 17, lineHeight: 22 },
  cardTitle: { fontFamily: fonts.black, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: fonts.black, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.black, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Limits on the system text size: content doubles, text in fixed-size chrome grows less. */
export const fontScaleLimits = { content: 2, chrome: 1.3, fixed: 1 } as const;

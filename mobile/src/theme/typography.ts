import type { TextStyle } from 'react-native';

/** Android cannot select a weight of a loaded font, so each weight is its own family. */
export const FONT_FAMILIES = {
  '500': 'Inter_500Medium',
  '700': 'Inter_700Bold',
  '800': 'Inter_800ExtraBold',
} as const;

interface TextVariantDefinition {
  weight: keyof typeof FONT_FAMILIES;
  /** Text that is already large grows less, as in the platforms' own non-linear scaling. */
  maxScale: number;
  style: TextStyle;
}

export const TEXT_VARIANTS = {
  countdown: {
    weight: '800',
    maxScale: 1,
    style: { fontSize: 100, lineHeight: 104, letterSpacing: -3 },
  },
  display: {
    weight: '800',
    maxScale: 1.3,
    style: { fontSize: 34, lineHeight: 41, letterSpacing: -0.9 },
  },
  title: {
    weight: '800',
    maxScale: 1.4,
    style: { fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  },
  heading: {
    weight: '800',
    maxScale: 1.6,
    style: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  },
  readout: { weight: '700', maxScale: 1.6, style: { fontSize: 22, lineHeight: 28 } },
  lead: { weight: '500', maxScale: 1.7, style: { fontSize: 17, lineHeight: 24 } },
  action: { weight: '700', maxScale: 1.6, style: { fontSize: 18, lineHeight: 23 } },
  rowTitle: { weight: '700', maxScale: 2, style: { fontSize: 16, lineHeight: 21 } },
  input: { weight: '500', maxScale: 2, style: { fontSize: 16 } },
  body: { weight: '500', maxScale: 2, style: { fontSize: 15, lineHeight: 21 } },
  label: { weight: '700', maxScale: 2, style: { fontSize: 14, lineHeight: 19 } },
  caption: { weight: '500', maxScale: 2, style: { fontSize: 13, lineHeight: 18 } },
  badge: { weight: '700', maxScale: 2, style: { fontSize: 12, lineHeight: 16 } },
  overline: {
    weight: '700',
    maxScale: 2,
    style: { fontSize: 12, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' },
  },
  tab: { weight: '700', maxScale: 1.2, style: { fontSize: 11, lineHeight: 15 } },
} as const satisfies Record<string, TextVariantDefinition>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Uses the system font until Inter is loaded, because an alert does not wait for fonts. */
export function getTextStyle(variant: TextVariant, areFontsLoaded: boolean): TextStyle {
  const { weight, style } = TEXT_VARIANTS[variant];
  return areFontsLoaded
    ? { ...style, fontFamily: FONT_FAMILIES[weight] }
    : { ...style, fontWeight: weight };
}

/** Colors that are the same in both schemes. */
const FIXED_COLORS = {
  emergency: '#D01E2B',
  emergencyHighlight: '#E2323E',
  emergencyShade: '#B8131F',
  onEmergency: '#FFFFFF',
  white: '#FFFFFF',
  ink: '#0E0B17',
  transparent: 'transparent',

  splash: '#5B21B6',
  heroTop: '#6528C8',
  heroBottom: '#2A0E61',
  heroTile: '#FFFFFF24',
  onHero: '#FFFFFF',
  onHeroSubtle: '#DDD0FB',
  flare: '#FF8A5C',

  countdownGlow: '#62111B',
  testGlow: '#3B1D7A',
  countdownProgress: '#FF5A64',
  countdownTrack: '#FFFFFF24',
  cancelProgress: '#5FDCA8',

  deviceHead: '#2E2646',
  deviceBody: '#4A4166',
  deviceMetal: '#B7B0CC',
  deviceLight: '#5FDCA8',
};

const LIGHT_PALETTE = {
  ...FIXED_COLORS,
  canvas: '#F5F3FA',
  surface: '#FFFFFF',
  surfaceMuted: '#EFEBF7',
  outline: '#E4DEF0',
  outlineStrong: '#8F88A8',
  shadow: '#17122B24',
  textStrong: '#17122B',
  textSubtle: '#5D5773',
  brand: '#5B21B6',
  brandSurface: '#EDE4FE',
  onBrand: '#FFFFFF',
  critical: '#A8131F',
  criticalSurface: '#FDE7E8',
  warning: '#8A4B08',
  warningSurface: '#FDF0D5',
  success: '#0A6E4B',
  successSurface: '#DCF5E9',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  ...FIXED_COLORS,
  canvas: '#0E0B17',
  surface: '#191427',
  surfaceMuted: '#241D38',
  outline: '#2E2646',
  outlineStrong: '#6F668F',
  shadow: '#00000066',
  textStrong: '#F7F5FC',
  textSubtle: '#ABA4C2',
  brand: '#BFA3FB',
  brandSurface: '#2C1F52',
  onBrand: '#1B0F3A',
  critical: '#FF9AA0',
  criticalSurface: '#3A1219',
  warning: '#F8C36A',
  warningSurface: '#35260C',
  success: '#5FDCA8',
  successSurface: '#0F2E24',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export type ColorScheme = keyof typeof PALETTES;

/** Text and surface pairs with a contrast of at least 5.4:1. */
export const TONES = {
  brand: { foreground: 'brand', background: 'brandSurface' },
  neutral: { foreground: 'textSubtle', background: 'surfaceMuted' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  critical: { foreground: 'critical', background: 'criticalSurface' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

const LIGHT_COLORS = {
  background: '#F4F2ED',
  surface: '#FFFFFF',
  /** A neutral fill on any ground: fields, round buttons, skeletons. */
  fill: 'rgba(118,118,128,0.13)',
  separator: 'rgba(60,60,67,0.14)',
  text: '#1C1C1E',
  textSecondary: '#63636A',
  accent: '#0A62D6',
  onAccent: '#FFFFFF',
  accentFill: '#E8F0FC',
  success: '#177A3E',
  danger: '#C4202F',
  dangerFill: '#FBE9EA',
  warning: '#FFC24B',
  onWarning: '#3A2700',
  /** Icons and text on a category colour, a photo or a cover. */
  onColor: '#FFFFFF',
  glass: 'rgba(250,250,252,0.82)',
  glassOpaque: 'rgba(250,250,252,0.94)',
  glassBorder: 'rgba(255,255,255,0.6)',
  sheet: '#F5F5F6',
  scrim: 'rgba(10,12,20,0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#14161F',
  surface: '#222533',
  fill: 'rgba(140,144,170,0.2)',
  separator: 'rgba(140,144,170,0.22)',
  text: '#F2F2F7',
  textSecondary: '#A6A8BC',
  accent: '#5AA9FF',
  onAccent: '#06182E',
  accentFill: '#1F3049',
  success: '#4CD97B',
  danger: '#FF7A80',
  dangerFill: '#3C242D',
  warning: '#FFC24B',
  onWarning: '#3A2700',
  onColor: '#FFFFFF',
  glass: 'rgba(28,30,38,0.8)',
  glassOpaque: 'rgba(28,30,38,0.94)',
  glassBorder: 'rgba(255,255,255,0.14)',
  sheet: '#181A24',
  scrim: 'rgba(0,0,0,0.62)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export interface Hue {
  /** A filled shape under a white icon. The same in both schemes. */
  solid: string;
  /** Text and icons on a surface or on `tint`, with a contrast of at least 4.5. */
  ink: Record<ColorScheme, string>;
  tint: Record<ColorScheme, string>;
}

function defineHue(solid: string, lightInk: string, darkInk: string): Hue {
  return {
    solid,
    ink: { light: lightInk, dark: darkInk },
    tint: { light: `${solid}24`, dark: `${solid}38` },
  };
}

/** The colours of categories, tools, settings icons, avatars and illustrations. */
export const HUES = {
  orange: defineHue('#E2570C', '#A83E04', '#FFA06B'),
  cyan: defineHue('#0784B8', '#05638B', '#63C8F2'),
  red: defineHue('#D92638', '#B01826', '#FF8E98'),
  amber: defineHue('#B86E00', '#875000', '#F2B859'),
  green: defineHue('#1F9150', '#146B39', '#62D694'),
  purple: defineHue('#8448DB', '#6C33C0', '#C2A0FA'),
  pink: defineHue('#D1307F', '#A81E62', '#FA92C3'),
  teal: defineHue('#0C8C80', '#07685F', '#55D4C7'),
  indigo: defineHue('#5560D0', '#434DB8', '#A8B0FA'),
  gray: defineHue('#66707F', '#525B68', '#B6BECB'),
  blue: defineHue('#0A62D6', '#0957BE', '#7DBBFF'),
  brown: defineHue('#7D6A58', '#665442', '#D3BFAB'),
};

export type HueName = keyof typeof HUES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { small: 10, card: 16, panel: 22, sheet: 28, round: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  roundControl: 46,
  button: 52,
  actionButton: 56,
  pin: 38,
  tabBar: 60,
} as const;

export const FONTS = {
  regular: 'BeVietnamPro-Regular',
  medium: 'BeVietnamPro-Medium',
  semibold: 'BeVietnamPro-SemiBold',
  bold: 'BeVietnamPro-Bold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.bold, fontSize: 21, lineHeight: 28, letterSpacing: -0.2 },
  headline: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
} as const;

export const SHADOWS = {
  marker: '0 1px 4px rgba(16,20,32,0.24)',
  floating: '0 2px 12px rgba(16,20,32,0.16)',
  raised: '0 6px 20px rgba(16,20,32,0.24)',
} as const;

export const SPRING = { damping: 28, stiffness: 300, mass: 1 } as const;

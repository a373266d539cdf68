/** Guidance and road signs look the same by day and by night. */
const GUIDANCE_COLORS = {
  guidanceBanner: '#C2490A',
  guidanceBannerShade: '#8F3506',
  onGuidanceBanner: '#FFFFFF',
  roadSign: '#FFFFFF',
  roadSignBorder: '#C0281F',
  roadSignWarning: '#FFC94D',
  onRoadSign: '#1C1B1F',
}

export const LIGHT_COLORS = {
  ...GUIDANCE_COLORS,
  brand: '#F37022',
  brandTint: '#FFD2B3',
  primary: '#C2490A',
  primaryTint: '#FFF3EA',
  onPrimary: '#FFFFFF',
  appBar: '#C2490A',
  appBarGlow: '#F37022',
  onAppBar: '#FFFFFF',
  background: '#F5F5F5',
  surface: '#FFFFFF',
  surfaceMuted: '#EAEAEC',
  outline: '#E4E3E5',
  outlineStrong: '#CFCED3',
  text: '#1C1B1F',
  textSecondary: '#62666D',
  success: '#1B7A43',
  successTint: '#E6F5EC',
  warning: '#8A5A00',
  warningTint: '#FFF4D6',
  danger: '#C0281F',
  dangerTint: '#FDEAE8',
  info: '#1565C0',
  infoTint: '#E7F1FC',
  neutral: '#55595F',
  neutralTint: '#EEEEF0',
  backdrop: '#00000080',
}

export type ThemeColors = typeof LIGHT_COLORS
export type ColorName = keyof ThemeColors

export const DARK_COLORS: ThemeColors = {
  ...GUIDANCE_COLORS,
  brand: '#F37022',
  brandTint: '#6B3A1B',
  primary: '#FF9552',
  primaryTint: '#3A2416',
  onPrimary: '#1C1B1F',
  appBar: '#1D1F23',
  appBarGlow: '#6B3A1B',
  onAppBar: '#F2F2F3',
  background: '#121316',
  surface: '#1D1F23',
  surfaceMuted: '#2A2D33',
  outline: '#33363C',
  outlineStrong: '#474B53',
  text: '#F2F2F3',
  textSecondary: '#A5AAB3',
  success: '#5FD08F',
  successTint: '#173023',
  warning: '#FFC94D',
  warningTint: '#352B12',
  danger: '#FF8078',
  dangerTint: '#3A1D1B',
  info: '#7DB8FF',
  infoTint: '#172A40',
  neutral: '#B9BDC5',
  neutralTint: '#2A2D33',
  backdrop: '#000000B3',
}

/** A colour that has a background tint named `${tone}Tint`. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'info' | 'neutral'

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const
export const RADIUS = { control: 10, card: 14, sheet: 24, pill: 999 } as const
export const CONTROL_HEIGHT = 54
export const TOUCH_TARGET = 44
export const FLOATING_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.2)'

export const FONTS = { regular: 'FiraGO-Regular', medium: 'FiraGO-Medium', semiBold: 'FiraGO-SemiBold' } as const

export const TEXT_STYLES = {
  figure: { fontFamily: FONTS.semiBold, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: FONTS.semiBold, fontSize: 22, lineHeight: 29 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 19, lineHeight: 25 },
  subheading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 23 },
  input: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
} as const

export type TextVariant = keyof typeof TEXT_STYLES

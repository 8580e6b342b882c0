export type Tone =
  'brand' | 'neutral' | 'danger' | 'warning' | 'success' | 'info' | 'accent';

/** The colour of text or an icon. */
export type ContentColor = Tone | 'primary' | 'title' | 'secondary' | 'onBrand';

interface ToneColors {
  text: string;
  /** Bars, rings and other solid shapes. */
  fill: string;
  /** The background behind `text`. */
  tint: string;
}

export interface Theme {
  isDark: boolean;
  colors: typeof lightColors;
  tones: Record<Tone, ToneColors>;
}

const lightColors = {
  background: '#F6EFE8',
  backgroundCircle: '#EFE2DA',
  surface: '#FFFDFB',
  surfaceVariant: '#F3E9E0',
  track: '#EADBD0',
  selectedSegment: '#FFFDFB',
  border: '#EADBD0',
  inputBorder: '#9C827C',
  textPrimary: '#2E1618',
  textTitle: '#5F1C21',
  textSecondary: '#735659',
  brand: '#7F1B21',
  brandText: '#7F1B21',
  brandTint: '#F7E6E1',
  onBrand: '#FFF8F5',
  onBrandOverlay: 'rgba(255, 248, 245, 0.1)',
  toast: '#2E1618',
  visitLoadLow: '#FEF6E4',
  visitLoadMedium: '#FBE7BA',
  visitLoadHigh: '#F5D28A',
  scrim: 'rgba(46, 22, 24, 0.48)',
};

const darkColors: typeof lightColors = {
  background: '#121012',
  backgroundCircle: '#1B1214',
  surface: '#1E1B1D',
  surfaceVariant: '#2A2527',
  track: '#2A2527',
  selectedSegment: '#453C40',
  border: '#332D30',
  inputBorder: '#857477',
  textPrimary: '#F3E7E4',
  textTitle: '#F3E7E4',
  textSecondary: '#B8A29F',
  brand: '#8E2830',
  brandText: '#EDB5B0',
  brandTint: '#3A2326',
  onBrand: '#FFF8F5',
  onBrandOverlay: 'rgba(255, 248, 245, 0.1)',
  toast: '#453C40',
  visitLoadLow: '#2D2619',
  visitLoadMedium: '#453515',
  visitLoadHigh: '#634A14',
  scrim: 'rgba(0, 0, 0, 0.64)',
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    brand: {
      text: lightColors.brandText,
      fill: lightColors.brand,
      tint: lightColors.brandTint,
    },
    neutral: {
      text: lightColors.textSecondary,
      fill: lightColors.inputBorder,
      tint: lightColors.surfaceVariant,
    },
    danger: { text: '#C62016', fill: '#E0352B', tint: '#FDEAE7' },
    warning: { text: '#935700', fill: '#C47A00', tint: '#FDF1D8' },
    success: { text: '#1F7039', fill: '#2B8A4A', tint: '#E3F3E6' },
    info: { text: '#1F5A96', fill: '#1F5A96', tint: '#E4EEF9' },
    accent: { text: '#6441A5', fill: '#6441A5', tint: '#EEE8F8' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tones: {
    brand: {
      text: darkColors.brandText,
      fill: darkColors.brand,
      tint: darkColors.brandTint,
    },
    neutral: {
      text: darkColors.textSecondary,
      fill: darkColors.inputBorder,
      tint: darkColors.surfaceVariant,
    },
    danger: { text: '#FF7B6E', fill: '#FF7B6E', tint: '#411D1A' },
    warning: { text: '#F2B84B', fill: '#F2B84B', tint: '#3A2C10' },
    success: { text: '#6FCF8B', fill: '#6FCF8B', tint: '#17321F' },
    info: { text: '#8DBDF2', fill: '#8DBDF2', tint: '#182A3F' },
    accent: { text: '#BFA6F2', fill: '#BFA6F2', tint: '#2B2242' },
  },
};

export function getContentColor(
  { colors, tones }: Theme,
  color: ContentColor,
): string {
  switch (color) {
    case 'primary':
      return colors.textPrimary;
    case 'title':
      return colors.textTitle;
    case 'secondary':
      return colors.textSecondary;
    case 'onBrand':
      return colors.onBrand;
    default:
      return tones[color].text;
  }
}

import { type Palette, palettes, type ThemeName } from './palettes';

export type ColorScheme = 'light' | 'dark';
export type ColorMode = ColorScheme | 'system';

/** Colors drawn over photos, which are the same in every theme. */
const mediaColors = { media: '#0e0d0c', 'on-media': '#ffffff', scrim: '#0e0d0c99' };

const lightNeutrals = {
  background: '#f6f4f2',
  surface: '#ffffff',
  border: '#e3dedb',
  'border-strong': '#8c8581',
  text: '#1a1716',
  'text-muted': '#655f5c',
  success: '#1f6b41',
  'success-fill': '#dff3e5',
  warning: '#7a4d00',
  'warning-fill': '#fdf0d2',
  danger: '#b3261e',
  'danger-fill': '#fde7e4',
  inverse: '#2b2725',
  'on-inverse': '#f4f1ef',
};

type NeutralColors = typeof lightNeutrals;

const darkNeutrals: NeutralColors = {
  background: '#161413',
  surface: '#211e1d',
  border: '#383331',
  'border-strong': '#7d7672',
  text: '#f4f1ef',
  'text-muted': '#aaa39f',
  success: '#8fdcaa',
  'success-fill': '#173524',
  warning: '#f5cf7a',
  'warning-fill': '#3b2c0c',
  danger: '#ff9d94',
  'danger-fill': '#451c19',
  inverse: '#ece8e5',
  'on-inverse': '#1a1716',
};

type PaletteColors = Record<
  | 'primary'
  | 'on-primary'
  | 'primary-tint'
  | 'on-tint'
  | 'primary-soft'
  | 'accent'
  | 'inverse-accent',
  string
>;

export type ThemeColors = NeutralColors & PaletteColors & typeof mediaColors;
export type ColorToken = keyof ThemeColors;

/** Blends two `#rrggbb` colors; `opacity` (0–1) is the share of `foreground`. */
function blendColors(foreground: string, background: string, opacity: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const front = parseInt(foreground.slice(offset, offset + 2), 16);
    const back = parseInt(background.slice(offset, offset + 2), 16);
    return Math.round(front * opacity + back * (1 - opacity))
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

function createLightColors(palette: Palette, hasHigherContrast: boolean): ThemeColors {
  const colors = {
    ...mediaColors,
    ...lightNeutrals,
    primary: palette[400],
    'on-primary': palette[950],
    'primary-tint': palette[200],
    'on-tint': palette[950],
    'primary-soft': palette[100],
    accent: palette[700],
    'inverse-accent': palette[300],
  };
  if (!hasHigherContrast) return colors;
  return {
    ...colors,
    border: '#b3aca8',
    'border-strong': '#4a4542',
    text: '#000000',
    'text-muted': '#3a3533',
    primary: palette[700],
    'on-primary': '#ffffff',
    'primary-tint': palette[300],
    accent: palette[900],
    success: '#124a2b',
    warning: '#573700',
    danger: '#8a1710',
  };
}

function createDarkColors(palette: Palette, hasHigherContrast: boolean): ThemeColors {
  const colors = {
    ...mediaColors,
    ...darkNeutrals,
    primary: palette[400],
    'on-primary': palette[950],
    'primary-tint': blendColors(palette[400], darkNeutrals.surface, 0.3),
    'on-tint': palette[100],
    'primary-soft': blendColors(palette[400], darkNeutrals.surface, 0.14),
    accent: palette[300],
    'inverse-accent': palette[700],
  };
  if (!hasHigherContrast) return colors;
  return {
    ...colors,
    background: '#000000',
    border: '#5c5652',
    'border-strong': '#c4bdb9',
    text: '#ffffff',
    'text-muted': '#dcd6d3',
    primary: palette[300],
    'on-tint': '#ffffff',
    accent: palette[200],
  };
}

export function createThemeColors(
  themeName: ThemeName,
  colorScheme: ColorScheme,
  hasHigherContrast: boolean,
): ThemeColors {
  const createColors = colorScheme === 'dark' ? createDarkColors : createLightColors;
  return createColors(palettes[themeName], hasHigherContrast);
}

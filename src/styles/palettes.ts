export const themeNames = ['madder', 'indigo', 'moss', 'heather', 'marigold', 'slate'] as const;

export type ThemeName = (typeof themeNames)[number];

export type Palette = Record<100 | 200 | 300 | 400 | 700 | 900 | 950, string>;

export const themeLabels: Record<ThemeName, string> = {
  madder: 'Madder',
  indigo: 'Indigo',
  moss: 'Moss',
  heather: 'Heather',
  marigold: 'Marigold',
  slate: 'Slate',
};

export const palettes: Record<ThemeName, Palette> = {
  madder: {
    '100': '#fee4e1',
    '200': '#ffcac5',
    '300': '#fca7a0',
    '400': '#f47b74',
    '700': '#982c2b',
    '900': '#5c1d1b',
    '950': '#371110',
  },
  indigo: {
    '100': '#e4ebfb',
    '200': '#cad9f9',
    '300': '#a8c1f4',
    '400': '#81a3ed',
    '700': '#395595',
    '900': '#23345a',
    '950': '#141e35',
  },
  moss: {
    '100': '#e7eedf',
    '200': '#d0dfc0',
    '300': '#b3cb97',
    '400': '#91b265',
    '700': '#476317',
    '900': '#2b3c11',
    '950': '#19230a',
  },
  heather: {
    '100': '#f0e7f7',
    '200': '#e3d0f3',
    '300': '#d2b2ea',
    '400': '#bc8ede',
    '700': '#6c4289',
    '900': '#412953',
    '950': '#271831',
  },
  marigold: {
    '100': '#f6e9d9',
    '200': '#efd5b2',
    '300': '#e3b97e',
    '400': '#d49735',
    '700': '#774f00',
    '900': '#4a2f00',
    '950': '#2d1b00',
  },
  slate: {
    '100': '#e8ebef',
    '200': '#d3dae1',
    '300': '#b7c2ce',
    '400': '#97a7b8',
    '700': '#4c5a68',
    '900': '#2e363f',
    '950': '#1b2025',
  },
};

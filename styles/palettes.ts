export const lightPalette = {
  page: '#F5F5F5',
  card: '#FFFFFF',
  field: '#F9F9F9',
  tint: '#E7F2F6',
  text: '#11181C',
  muted: '#656D73',
  accent: '#097598',
  accentFill: '#0A7EA4',
  onFill: '#FFFFFF',
  danger: '#C6362C',
  outline: '#858B90',
  divider: '#E1E3E5',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  /** Behind a logo, which is made for white paper. */
  paper: '#FFFFFF',
  shadow: '0 3px 8px rgba(0, 0, 0, 0.25)',
  pills: {
    green: { text: '#337536', fill: '#DBEFDC' },
    amber: { text: '#8B6904', fill: '#FFF3CD' },
    orange: { text: '#995B00', fill: '#FFEACC' },
    red: { text: '#B63228', fill: '#FDD9D7' },
    blue: { text: '#176AAB', fill: '#D3EAFD' },
    grey: { text: '#5D646A', fill: '#E1E2E4' },
  },
};

export type Palette = typeof lightPalette;
export type PillColor = keyof Palette['pills'];
export type Tone = 'text' | 'muted' | 'accent' | 'danger' | 'onFill';

export const darkPalette: Palette = {
  page: '#151718',
  card: '#1C1C1E',
  field: '#2C2C2E',
  tint: '#183039',
  text: '#ECEDEE',
  muted: '#9BA1A6',
  accent: '#88C8D8',
  accentFill: '#88C8D8',
  onFill: '#11181C',
  danger: '#FF6B6B',
  outline: '#787C80',
  divider: '#3A3A3C',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  paper: '#FFFFFF',
  shadow: '0 3px 8px rgba(0, 0, 0, 0.6)',
  pills: {
    green: { text: '#52B256', fill: '#263928' },
    amber: { text: '#FFC107', fill: '#493D19' },
    orange: { text: '#FF9800', fill: '#493518' },
    red: { text: '#F66A5F', fill: '#472423' },
    blue: { text: '#37A1F4', fill: '#1D3449' },
    grey: { text: '#90969A', fill: '#2B2D30' },
  },
};

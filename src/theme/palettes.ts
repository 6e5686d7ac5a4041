import type { Palette } from '../types/palette';

const SHARED_COLORS = { positiveFill: '#DE2F47', negativeFill: '#216FE3', onFill: '#FFFFFF' };

export const DARK_PALETTE: Palette = {
  ...SHARED_COLORS,
  background: '#0B1020',
  surface: '#151C31',
  surfaceVariant: '#1E2743',
  outline: '#2B3659',
  onSurface: '#E9EDF8',
  onSurfaceVariant: '#9AA6C4',
  primary: '#9DBBFF',
  onPrimary: '#0B1020',
  primaryContainer: '#28324F',
  error: '#FF8A94',
  canvas: '#070B16',
  positive: '#FF6472',
  negative: '#56A2FF',
  current: '#FFC24B',
  voltage: '#4ADE9B',
  charge: '#BC9CFF',
  flux: '#3FE0F0',
  copper: '#E8A06A',
  wire: '#6B7899',
  glow: '#FFC24B',
};

export const LIGHT_PALETTE: Palette = {
  ...SHARED_COLORS,
  background: '#F3F5FA',
  surface: '#FFFFFF',
  surfaceVariant: '#E7EBF5',
  outline: '#D3D9E8',
  onSurface: '#151B2E',
  onSurfaceVariant: '#56607C',
  primary: '#2F54D6',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DAE1F9',
  error: '#BF1F35',
  canvas: '#FBFCFF',
  positive: '#D42A41',
  negative: '#1F66DB',
  current: '#A35F00',
  voltage: '#087A50',
  charge: '#7445D6',
  flux: '#00798D',
  copper: '#C9743A',
  wire: '#7C87A3',
  glow: '#FFB020',
};

/** Color stops from the weakest field to the strongest. */
export interface HeatMapColors {
  readonly electric: readonly string[];
  readonly magnetic: readonly string[];
}

export const DARK_HEAT_MAPS: HeatMapColors = {
  electric: ['#070B16', '#15113A', '#33165C', '#5E1C6E', '#92296B', '#C8455A', '#F08046'],
  magnetic: ['#070B16', '#0C1735', '#112C57', '#124873', '#12688A', '#1B8C9C', '#47B5AC'],
};

export const LIGHT_HEAT_MAPS: HeatMapColors = {
  electric: ['#FBFCFF', '#FFF8EC', '#FFECCB', '#FFD9A8', '#FFC096', '#FAA396', '#EE879F'],
  magnetic: ['#FBFCFF', '#F0F9FD', '#DCF2F8', '#C2E8F2', '#A3DAEC', '#86C6E8', '#74AEE6'],
};

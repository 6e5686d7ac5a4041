import { useTheme } from '../../theme/theme';

interface Materials {
  /** The `flux` color faded toward the canvas. It is opaque, so that drawing a line twice does not darken it. */
  readonly fieldLine: string;
  /** The shade between the wires of the coil. */
  readonly bundle: string;
  readonly wire: string;
  readonly steel: MetalColors;
  readonly brass: MetalColors;
}

export interface MetalColors {
  readonly shadow: string;
  readonly highlight: string;
}

const DARK_MATERIALS: Materials = {
  fieldLine: '#2EA0AF',
  bundle: '#7A4120',
  wire: '#F6B884',
  steel: { shadow: '#4A5573', highlight: '#C9D2E8' },
  brass: { shadow: '#8A5426', highlight: '#FFD9AE' },
};

const LIGHT_MATERIALS: Materials = {
  fieldLine: '#2B91A2',
  bundle: '#7F3F17',
  wire: '#DB823E',
  steel: { shadow: '#5B6684', highlight: '#D5DBEA' },
  brass: { shadow: '#8F4F1E', highlight: '#F7C695' },
};

export function useMaterials(): Materials {
  return useTheme().isDark ? DARK_MATERIALS : LIGHT_MATERIALS;
}

import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import { PARAMETERS } from './parameters';
import { Rotor } from './Rotor';
import { Stator } from './Stator';

const PHASE = 1.05;
const FLUX_DENSITY = PARAMETERS.fluxDensity.defaultValue;

export function GeneratorThumbnail(): ReactElement {
  return (
    <G transform="translate(0 1) scale(0.5)">
      <Stator fluxDensity={FLUX_DENSITY} />
      <Rotor phase={PHASE} turnCount={PARAMETERS.turnCount.defaultValue} fluxDensity={FLUX_DENSITY} />
    </G>
  );
}

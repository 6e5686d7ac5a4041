/** The curves of the graph, against true time in seconds. */
import { FULL_TURN } from '../../physics/constants';
import {
  computeNormalizedFlux,
  computeNormalizedVoltage,
  computePeakFlux,
  computePeakVoltage,
  computeWindings,
  type WindingName,
} from './model';
import type { TransformerParameters } from './parameters';

export type Waveform = (time: number) => number;

/** Returns each winding's voltage in volts, and the flux in webers. */
export function createWaveforms(parameters: TransformerParameters): Record<WindingName | 'flux', Waveform> {
  const { primary, secondary } = computeWindings(parameters);
  const createWaveform =
    (peak: number, computeNormalizedValue: (phase: number) => number): Waveform =>
    (time) =>
      peak * computeNormalizedValue(FULL_TURN * parameters.frequency * time);
  return {
    primary: createWaveform(computePeakVoltage(primary), computeNormalizedVoltage),
    secondary: createWaveform(computePeakVoltage(secondary), computeNormalizedVoltage),
    flux: createWaveform(computePeakFlux(parameters), computeNormalizedFlux),
  };
}

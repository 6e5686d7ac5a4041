/** The curves of the graph, against true time in seconds. */
import { FULL_TURN } from '../../physics/constants';
import { removeRoundingError, wrapToPeriod } from '../../physics/scalars';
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

/** Returns the time at `phase`, for a cursor that sweeps the whole cycles within `duration` and starts again. */
export function computeCursorTime(phase: number, frequency: number, duration: number): number {
  const cycleCount = Math.max(1, Math.floor(removeRoundingError(duration * frequency)));
  return wrapToPeriod(phase / FULL_TURN, cycleCount) / frequency;
}

/** Positions of the drawn ions in meters: x from the anode's face toward the cathode, y up from the plates' ends. */
import { FULL_TURN } from '../../physics/constants';
import { createSeededRandom } from '../../physics/random';
import {
  clamp,
  computeLogarithmicFraction,
  createIndices,
  interpolateLinearly,
  wrapToPeriod,
} from '../../physics/scalars';
import type { Point } from '../../types/geometry';
import { ELECTRODE_GAP } from './electrolyte';
import { computeTemperatureFraction, type IonicModel } from './model';
import { type IonicParameters, PARAMETERS } from './parameters';

/** The submerged height of the electrodes, in meters. */
export const IMMERSION_DEPTH = 0.0062;
/** An ion's route starts and ends this far inside the electrodes, which hide it there. */
export const ROUTE_OVERHANG = 0.0004;
const ROUTE_LENGTH = ELECTRODE_GAP + 2 * ROUTE_OVERHANG;
/** The distance over which an ion grows at the start of its route and shrinks at the end. */
const FADE_DISTANCE = 0.0007;
/** Keeps an ion under the surface and above the plates' ends at the largest thermal displacement. */
const VERTICAL_MARGIN = 0.00058;

/** 25 pairs fit the smallest particle budget. */
const PAIR_COUNT = { minimum: 4, maximum: 25 };
/** In meters, at the lowest and the highest temperature. */
const THERMAL_AMPLITUDE = { minimum: 0.00007, maximum: 0.00023 };
/** Frequency ratio of the two sine waves of a thermal displacement. It is irrational, so their sum never repeats. */
const OVERTONE_RATIO = 1 + Math.SQRT2;
const OVERTONE_WEIGHT = 0.35;
/** The species drift in alternate rows, so that opposite ions pass beside each other and both signs stay legible. */
const ROWS_PER_SPECIES = 5;
/** Consecutive pairs are this many rows apart. It is coprime with the row count, so every row is used. */
const ROW_STRIDE = 2;
/** Route fraction between consecutive pairs. Within a row it adds up to the golden ratio, which spaces any count evenly. */
const ROUTE_STRIDE = (2 + (1 + Math.sqrt(5)) / 2) / ROWS_PER_SPECIES;
const SEED = 7;

export interface Ion extends Point {
  /** From 0, absent, to 1, full size. */
  readonly scale: number;
}

interface Ions {
  readonly cations: readonly Ion[];
  readonly anions: readonly Ion[];
}

interface Oscillator {
  readonly relativeFrequency: number;
  readonly phaseOffset: number;
}

interface IonConstants {
  readonly meanY: number;
  readonly xOscillator: Oscillator;
  readonly yOscillator: Oscillator;
}

/** A cation and an anion that enter and leave together, which keeps the solution neutral in every frame. */
interface PairConstants {
  readonly initialDistance: number;
  readonly cation: IonConstants;
  readonly anion: IonConstants;
}

function createPairConstants(): PairConstants[] {
  const getRandomNumber = createSeededRandom(SEED);
  const createOscillator = (): Oscillator => ({
    relativeFrequency: interpolateLinearly(0.7, 1.3, getRandomNumber()),
    phaseOffset: FULL_TURN * getRandomNumber(),
  });
  const createIonConstants = (rowIndex: number): IonConstants => ({
    meanY: interpolateLinearly(
      VERTICAL_MARGIN,
      IMMERSION_DEPTH - VERTICAL_MARGIN,
      rowIndex / (2 * ROWS_PER_SPECIES - 1),
    ),
    xOscillator: createOscillator(),
    yOscillator: createOscillator(),
  });
  return createIndices(PAIR_COUNT.maximum).map((index) => {
    const cationRowIndex = 2 * ((ROW_STRIDE * index) % ROWS_PER_SPECIES);
    return {
      initialDistance: ROUTE_LENGTH * ROUTE_STRIDE * (index + 0.5),
      cation: createIonConstants(cationRowIndex),
      anion: createIonConstants((cationRowIndex + ROWS_PER_SPECIES) % (2 * ROWS_PER_SPECIES)),
    };
  });
}

const PAIRS = createPairConstants();

/** Returns the number of drawn ions of each species. Equal concentration ratios give equal count ratios. */
export function computePairCount({ concentration }: IonicParameters): number {
  const { minimum, maximum } = PARAMETERS.concentration;
  const fraction = computeLogarithmicFraction(concentration, minimum, maximum);
  return Math.round(PAIR_COUNT.minimum * (PAIR_COUNT.maximum / PAIR_COUNT.minimum) ** fraction);
}

/** Returns an irregular displacement in [−1, 1] with a mean of zero. */
function sampleOscillator({ relativeFrequency, phaseOffset }: Oscillator, thermalPhase: number): number {
  const phase = relativeFrequency * thermalPhase + phaseOffset;
  return interpolateLinearly(Math.sin(phase), Math.sin(OVERTONE_RATIO * phase), OVERTONE_WEIGHT);
}

/** The fractional part of `pairCount` is the scale of the last pair, while it appears or disappears. */
export function locateIons(model: IonicModel, parameters: IonicParameters, pairCount: number): Ions {
  const amplitude = interpolateLinearly(
    THERMAL_AMPLITUDE.minimum,
    THERMAL_AMPLITUDE.maximum,
    computeTemperatureFraction(parameters),
  );
  const locateIon = (
    { meanY, xOscillator, yOscillator }: IonConstants,
    meanX: number,
    scale: number,
  ): Ion => ({
    x: meanX + scale * amplitude * sampleOscillator(xOscillator, model.thermalPhase),
    y: meanY + scale * amplitude * sampleOscillator(yOscillator, model.thermalPhase),
    scale,
  });

  const cations: Ion[] = [];
  const anions: Ion[] = [];
  PAIRS.slice(0, Math.ceil(pairCount)).forEach(({ initialDistance, cation, anion }, index) => {
    const distance = wrapToPeriod(initialDistance + model.ionDistance, ROUTE_LENGTH);
    const distanceToEnd = Math.min(distance, ROUTE_LENGTH - distance);
    const scale = clamp(Math.min(distanceToEnd / FADE_DISTANCE, pairCount - index), 0, 1);
    cations.push(locateIon(cation, distance - ROUTE_OVERHANG, scale));
    anions.push(locateIon(anion, ELECTRODE_GAP + ROUTE_OVERHANG - distance, scale));
  });
  return { cations, anions };
}

import { createPolylinePath, formatPoint } from '../../drawing/paths';
import { createIndices } from '../../physics/scalars';
import { offsetPoint, scaleVector } from '../../physics/vectors';
import type { Point } from '../../types/geometry';
import { createLobesPath, findLobes, type Lobe, type LobeProfile } from './lobes';
import { computeField, computeIntensity, type Waveform } from './model';
import { AXIS_LENGTH, ELECTRIC_DIRECTION, projectPoint, PROPAGATION_DIRECTION } from './projection';

const FIELD_PROFILE: LobeProfile = {
  computeHeight: Math.cos,
  computeSlope: (angle) => -Math.sin(angle),
  segmentCount: 3,
};
const POYNTING_PROFILE: LobeProfile = {
  computeHeight: (angle) => Math.cos(angle) ** 2,
  computeSlope: (angle) => -Math.sin(2 * angle),
  segmentCount: 2,
};

/** The arrows stay at fixed points. Arrows that moved with the wave would alias at a fraction of its speed. */
const ARROW_COUNT = 27;
const ARROW_POSITIONS = createIndices(ARROW_COUNT).map(
  (index) => ((index + 0.5) * AXIS_LENGTH) / ARROW_COUNT,
);
/** In canvas units. */
const [ARROWHEAD_LENGTH, ENERGY_ARROWHEAD_LENGTH] = [4.6, 7];
const ARROWHEAD_WIDTH_RATIO = 0.55;
/** Half the thickness of the energy beam where S is 1, on the scale of the fields. */
const BEAM_HALF_THICKNESS = 0.2;
const MEAN_ARROWHEAD_COUNT = 6;
const MEAN_ARROWHEAD_POSITIONS = createIndices(MEAN_ARROWHEAD_COUNT).map(
  (index) => ((index + 0.5) * AXIS_LENGTH) / MEAN_ARROWHEAD_COUNT,
);

/** On the scale of the fields. */
const WAVEFRONT_HALF_SIZE = 0.62;
const WAVEFRONT_CORNERS = [
  [1, 1],
  [1, -1],
  [-1, -1],
  [-1, 1],
];

function getVisiblePeakPositions(lobes: readonly Lobe[]): number[] {
  return lobes
    .map(({ peakPosition }) => peakPosition)
    .filter((position) => position >= 0 && position <= AXIS_LENGTH);
}

/** Returns relative path commands for an open arrowhead whose tip is the current point. */
function createChevron(direction: Point, length: number): string {
  const back = scaleVector(direction, -length / Math.hypot(direction.x, direction.y));
  const side = scaleVector({ x: -back.y, y: back.x }, ARROWHEAD_WIDTH_RATIO);
  const [leftBarb, rightBarb] = [offsetPoint(back, side, 1), offsetPoint(back, side, -1)];
  return `m${formatPoint(leftBarb)}l${formatPoint(scaleVector(leftBarb, -1))} ${formatPoint(rightBarb)}`;
}

const ENERGY_CHEVRON = createChevron(PROPAGATION_DIRECTION, ENERGY_ARROWHEAD_LENGTH);

/** Returns the outline of the part of a field that has the sign `sign`. `direction` is the field's positive axis. */
export function createFieldLobesPath(waveform: Waveform, direction: Point, sign: 1 | -1): string {
  return createLobesPath(findLobes(waveform, sign), {
    profile: FIELD_PROFILE,
    peakOffset: scaleVector(direction, sign * waveform.amplitude),
    wavelength: waveform.wavelength,
  });
}

/** Returns the field's arrows that have the sign `sign`. An arrow shorter than two heads has no head. */
export function createFieldArrowsPath(waveform: Waveform, direction: Point, sign: 1 | -1): string {
  const chevron = createChevron(scaleVector(direction, sign), ARROWHEAD_LENGTH);
  const minimumHeadedField = (2 * ARROWHEAD_LENGTH) / Math.hypot(direction.x, direction.y);
  let path = '';
  for (const position of ARROW_POSITIONS) {
    const field = computeField(waveform, position);
    if (sign * field > 0) {
      path += `M${formatPoint(projectPoint(position))}l${formatPoint(scaleVector(direction, field))}`;
      path += sign * field >= minimumHeadedField ? chevron : '';
    }
  }
  return path;
}

export interface EnergyPaths {
  /** A band around the axis whose thickness is proportional to the Poynting vector. */
  readonly beam: string;
  readonly arrowheads: string;
}

function createEnergyArrowheads(positions: readonly number[]): string {
  return positions.map((position) => `M${formatPoint(projectPoint(position))}${ENERGY_CHEVRON}`).join('');
}

/** The instantaneous Poynting vector, which peaks at every crest and at every trough. */
export function createEnergyPaths(waveform: Waveform): EnergyPaths {
  const lobes = [...findLobes(waveform, 1), ...findLobes(waveform, -1)];
  const halfThickness = BEAM_HALF_THICKNESS * computeIntensity(waveform);
  const halves = [halfThickness, -halfThickness].map((height) =>
    createLobesPath(lobes, {
      profile: POYNTING_PROFILE,
      peakOffset: scaleVector(ELECTRIC_DIRECTION, height),
      wavelength: waveform.wavelength,
    }),
  );
  return { beam: halves.join(''), arrowheads: createEnergyArrowheads(getVisiblePeakPositions(lobes)) };
}

/** The time average of the Poynting vector, which is half its peak everywhere. */
export function createMeanEnergyPaths(waveform: Waveform): EnergyPaths {
  const halfThickness = (BEAM_HALF_THICKNESS * computeIntensity(waveform)) / 2;
  return {
    beam: createPolylinePath([
      projectPoint(0, halfThickness),
      projectPoint(AXIS_LENGTH, halfThickness),
      projectPoint(AXIS_LENGTH, -halfThickness),
      projectPoint(0, -halfThickness),
      projectPoint(0, halfThickness),
    ]),
    arrowheads: createEnergyArrowheads(MEAN_ARROWHEAD_POSITIONS),
  };
}

/** Returns a square across the axis at every crest. */
export function createWavefrontsPath(waveform: Waveform): string {
  const squares = getVisiblePeakPositions(findLobes(waveform, 1)).map((position) =>
    createPolylinePath(
      WAVEFRONT_CORNERS.map(([y, z]) =>
        projectPoint(position, WAVEFRONT_HALF_SIZE * y, WAVEFRONT_HALF_SIZE * z),
      ),
    ),
  );
  return squares.map((square) => `${square}Z`).join('');
}

/** Returns the square between the positive E and B at `position`. It is in front of both fields. */
export function createCrestMarkerPath(position: number, amplitude: number): string {
  const corners = [
    projectPoint(position),
    projectPoint(position, amplitude, 0),
    projectPoint(position, amplitude, amplitude),
    projectPoint(position, 0, amplitude),
  ];
  return `${createPolylinePath(corners)}Z`;
}

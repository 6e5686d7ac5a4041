/** A lobe is the half wavelength between two zeros of the field. */
import { formatPoint } from '../../drawing/paths';
import { FULL_TURN, QUARTER_TURN } from '../../physics/constants';
import { wrapToPeriod } from '../../physics/scalars';
import { offsetPoint, scaleVector } from '../../physics/vectors';
import type { Point } from '../../types/geometry';
import type { Waveform } from './model';
import { AXIS_LENGTH, projectPoint, PROPAGATION_DIRECTION } from './projection';

export interface Lobe {
  /** The x of the crest or trough, which can be just off the axis. */
  readonly peakPosition: number;
  /** The part that is on the axis, as phase angles from the peak, within ±π/2. */
  readonly startAngle: number;
  readonly endAngle: number;
}

/** The height of a lobe as a function of the phase angle from its peak. */
export interface LobeProfile {
  readonly computeHeight: (angle: number) => number;
  readonly computeSlope: (angle: number) => number;
  /** Number of cubic segments that keep the drawn height within about 1% of the peak. */
  readonly segmentCount: number;
}

/** Returns the lobes around the crests (`sign` 1) or the troughs (`sign` −1), in ascending x. */
export function findLobes({ wavelength, cycleCount }: Waveform, sign: 1 | -1): Lobe[] {
  const wavenumber = FULL_TURN / wavelength;
  const peakCycleCount = sign === 1 ? cycleCount : cycleCount + 0.5;
  const firstPeakPosition = (wrapToPeriod(peakCycleCount + 0.25, 1) - 0.25) * wavelength;
  const lobes: Lobe[] = [];
  for (
    let peakPosition = firstPeakPosition;
    peakPosition < AXIS_LENGTH + wavelength / 4;
    peakPosition += wavelength
  ) {
    lobes.push({
      peakPosition,
      startAngle: Math.max(-QUARTER_TURN, -wavenumber * peakPosition),
      endAngle: Math.min(QUARTER_TURN, wavenumber * (AXIS_LENGTH - peakPosition)),
    });
  }
  return lobes;
}

interface LobeShape {
  readonly profile: LobeProfile;
  /** The canvas displacement from the axis to the peak. */
  readonly peakOffset: Point;
  readonly wavelength: number;
}

/** Returns relative path commands from the axis, along cubic Hermite segments, and back to the axis. */
function traceOutline(
  { profile, peakOffset, wavelength }: LobeShape,
  startAngle: number,
  endAngle: number,
): string {
  const { computeHeight, computeSlope, segmentCount } = profile;
  const angleStep = (endAngle - startAngle) / segmentCount;
  const axisStep = scaleVector(PROPAGATION_DIRECTION, (wavelength * angleStep) / FULL_TURN);
  const formatOffset = (stepFraction: number, rise: number): string =>
    formatPoint(offsetPoint(scaleVector(axisStep, stepFraction), peakOffset, rise));

  let outline = `l${formatOffset(0, computeHeight(startAngle))}`;
  for (let index = 0; index < segmentCount; index++) {
    const angle = startAngle + index * angleStep;
    const rise = computeHeight(angle + angleStep) - computeHeight(angle);
    const startControl = formatOffset(1 / 3, (computeSlope(angle) * angleStep) / 3);
    const endControl = formatOffset(2 / 3, rise - (computeSlope(angle + angleStep) * angleStep) / 3);
    outline += `c${startControl} ${endControl} ${formatOffset(1, rise)}`;
  }
  return `${outline}l${formatOffset(0, -computeHeight(endAngle))}`;
}

/** Returns one open subpath for each lobe, so that a fill reaches the axis and a stroke does not follow it. */
export function createLobesPath(lobes: readonly Lobe[], shape: LobeShape): string {
  // Whole lobes are congruent, so the cost of a frame hardly grows at short wavelengths.
  let wholeOutline: string | undefined;
  let path = '';
  for (const { peakPosition, startAngle, endAngle } of lobes) {
    const isWhole = startAngle === -QUARTER_TURN && endAngle === QUARTER_TURN;
    path += `M${formatPoint(projectPoint(peakPosition + (shape.wavelength * startAngle) / FULL_TURN))}`;
    path += isWhole
      ? (wholeOutline ??= traceOutline(shape, startAngle, endAngle))
      : traceOutline(shape, startAngle, endAngle);
  }
  return path;
}

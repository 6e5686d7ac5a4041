import { colorize, tex, typesetValue } from '../../components/formula/formulaSource';
import {
  ABSENT_VALUE,
  formatNumber,
  formatQuantity,
  formatScientific,
  joinQuantity,
  type QuantityText,
} from '../../i18n/formatQuantity';
import { VACUUM_PERMEABILITY } from '../../physics/constants';
import { findSourceNearestProbe } from '../../physics/field/arrangement';
import { wrapToPeriod } from '../../physics/scalars';
import { measureAngle, measureDistance } from '../../physics/vectors';
import type { ExplanationLevel } from '../../types/explanation';
import { CANVAS_WIDTH, computeCompassReading, type MagneticModel } from './model';
import type { MagneticContext } from './types';

type MagneticValues = Record<
  'fluxDensity' | 'distance' | 'polarAngle' | 'moment' | 'permeability' | 'earthRatio',
  string
>;
type MagneticFormulas = Record<
  'inverseCube' | 'earthRatio' | 'axis' | 'nearest' | 'vectorSum' | 'dipoleSum' | 'gauss' | 'torque',
  string
>;

interface NearestMagnet {
  readonly distance: number;
  /** Between the magnet's axis and the direction to the compass, from 0 to π. */
  readonly polarAngle: number;
  readonly moment: number;
  readonly fluxDensity: number;
}

/** A typical strength of the Earth's field, in teslas. */
const EARTH_FLUX_DENSITY = 50e-6;

const B = colorize('flux', 'B');
const B_VECTOR = colorize('flux', tex`\bold{B}`);

const LAWS: Record<ExplanationLevel, string> = {
  middleSchool: tex`${B} ∝ \frac{1}{r × r × r}`,
  highSchool: tex`${B} ∝ \frac{1}{r^3}`,
  university: tex`${B_VECTOR} = \frac{μ_0}{4π} ∑ \frac{3(\bold{m} ⋅ \hat{\bold{r}})\hat{\bold{r}} - \bold{m}}{r^3}`,
};

/** Formats a direction in whole degrees, from −179° to 180°. */
export function splitAngle(angle: number | undefined): QuantityText {
  if (angle === undefined) {
    return { number: ABSENT_VALUE, unit: '' };
  }
  const degrees = 180 - wrapToPeriod(180 - Math.round((angle * 180) / Math.PI), 360);
  return { number: formatNumber(degrees), unit: '°' };
}

function measureNearestMagnet(model: MagneticModel): NearestMagnet | undefined {
  const { probePosition } = model;
  const magnet = findSourceNearestProbe(model);
  if (!magnet) {
    return undefined;
  }
  const bearing = measureAngle(magnet, probePosition);
  return {
    distance: CANVAS_WIDTH * measureDistance(magnet, probePosition),
    polarAngle: Math.acos(Math.cos(bearing - magnet.angle)),
    moment: magnet.strength,
    fluxDensity: computeCompassReading([magnet], probePosition).fluxDensity,
  };
}

export function formatValues(model: MagneticModel): MagneticValues {
  const { fluxDensity } = computeCompassReading(model.sources, model.probePosition);
  const nearest = measureNearestMagnet(model);
  return {
    fluxDensity: formatQuantity(fluxDensity, 'T'),
    distance: nearest ? formatQuantity(nearest.distance, 'm') : ABSENT_VALUE,
    polarAngle: joinQuantity(splitAngle(nearest?.polarAngle)),
    moment: formatQuantity(nearest?.moment ?? 1, 'A·m²'),
    permeability: formatScientific(VACUUM_PERMEABILITY, 'N/A²'),
    earthRatio: formatNumber(Number((fluxDensity / EARTH_FLUX_DENSITY).toFixed(3))),
  };
}

export function createFormulas(model: MagneticModel): MagneticFormulas {
  const values = formatValues(model);
  const nearest = measureNearestMagnet(model);
  const fluxDensity = typesetValue(values.fluxDensity, 'flux');
  const earthFluxDensity = typesetValue(formatQuantity(EARTH_FLUX_DENSITY, 'T'));
  const nearestField = nearest
    ? tex` = ${typesetValue(formatQuantity(nearest.fluxDensity, 'T'), 'flux')}`
    : '';
  const [firstVector, secondVector] = [1, 2].map((index) => colorize('flux', tex`\bold{B}_${index}`));
  return {
    inverseCube: LAWS.middleSchool,
    earthRatio: tex`${B} ÷ ${earthFluxDensity} = ${fluxDensity} ÷ ${earthFluxDensity} = ${typesetValue(values.earthRatio)}`,
    axis: tex`${B} = \frac{μ_0}{4π} \frac{2m}{r^3}`,
    nearest: tex`${colorize('flux', 'B_1')} = \frac{μ_0}{4π} \frac{m}{r^3} \sqrt{1 + 3\cos^2 θ}${nearestField}`,
    vectorSum: tex`${B_VECTOR} = ${firstVector} + ${secondVector} + … \quad ${B} = ${fluxDensity}`,
    dipoleSum: tex`${LAWS.university} \quad ${B} = ${fluxDensity}`,
    gauss: tex`∇ ⋅ ${B_VECTOR} = 0 \quad ∮ ${B_VECTOR} ⋅ \text{d}\bold{A} = 0`,
    torque: tex`\bold{τ} = \bold{m} × ${B_VECTOR} \quad U = -\bold{m} ⋅ ${B_VECTOR}`,
  };
}

export function getFormula({ parameters, model, level }: MagneticContext): string {
  if (!parameters.showsProbe || model.sources.length === 0) {
    return LAWS[level];
  }
  const { fluxDensity } = computeCompassReading(model.sources, model.probePosition);
  return tex`${LAWS[level]} \quad ${B} = ${typesetValue(formatQuantity(fluxDensity, 'T'), 'flux')}`;
}

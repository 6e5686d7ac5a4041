import { colorize, tex, typesetValue } from '../../components/formula/formulaSource';
import { ABSENT_VALUE, formatQuantity, formatScientific } from '../../i18n/formatQuantity';
import { COULOMB_CONSTANT } from '../../physics/constants';
import { findSourceNearestProbe } from '../../physics/field/arrangement';
import { measureDistance } from '../../physics/vectors';
import type { ExplanationLevel } from '../../types/explanation';
import {
  CANVAS_WIDTH,
  CHARGE_MAGNITUDE,
  computeFieldStrength,
  computePotential,
  type ElectricModel,
} from './model';
import type { ElectricContext } from './types';

type ElectricValues = Record<
  'fieldStrength' | 'potential' | 'force' | 'charge' | 'coulombConstant' | 'netCharge' | 'flux' | 'distance',
  string
>;
type ElectricFormulas = Record<
  | 'inverseSquare'
  | 'forceProduct'
  | 'coulomb'
  | 'superposition'
  | 'force'
  | 'potential'
  | 'vectorSum'
  | 'gradient'
  | 'gauss',
  string
>;

const E = colorize('positive', 'E');
const E_VECTOR = colorize('positive', tex`\bold{E}`);
const F = colorize('charge', 'F');
const V = colorize('voltage', 'V');

const LAWS: Record<ExplanationLevel, string> = {
  middleSchool: tex`${E} ∝ \frac{1}{r × r}`,
  highSchool: tex`${E_VECTOR} = ∑ k \frac{q_i}{r_i^2} \hat{\bold{r}}_i`,
  university: tex`${E_VECTOR} = \frac{1}{4πε_0} ∑ \frac{q_i}{r_i^2} \hat{\bold{r}}_i`,
};

/** Returns the distance from the probe to the nearest charge, and that charge's field alone. */
function measureNearestCharge(model: ElectricModel): { distance: number; fieldStrength: number } | undefined {
  const charge = findSourceNearestProbe(model);
  return (
    charge && {
      distance: CANVAS_WIDTH * measureDistance(charge, model.probePosition),
      fieldStrength: computeFieldStrength([charge], model.probePosition),
    }
  );
}

export function formatFieldStrength({ sources, probePosition }: ElectricModel): string {
  return formatQuantity(computeFieldStrength(sources, probePosition), 'V/m');
}

export function formatPotential({ sources, probePosition }: ElectricModel): string {
  return formatQuantity(computePotential(sources, probePosition), 'V');
}

export function formatValues(model: ElectricModel): ElectricValues {
  const { sources, probePosition } = model;
  const netCharge = CHARGE_MAGNITUDE * sources.reduce((sum, { chargeSign }) => sum + chargeSign, 0);
  const nearest = measureNearestCharge(model);
  return {
    fieldStrength: formatFieldStrength(model),
    potential: formatPotential(model),
    force: formatQuantity(CHARGE_MAGNITUDE * computeFieldStrength(sources, probePosition), 'N'),
    charge: formatQuantity(CHARGE_MAGNITUDE, 'C'),
    coulombConstant: formatScientific(COULOMB_CONSTANT, 'N·m²/C²'),
    netCharge: formatQuantity(netCharge, 'C'),
    flux: formatQuantity(4 * Math.PI * COULOMB_CONSTANT * netCharge, 'V·m'),
    distance: nearest ? formatQuantity(nearest.distance, 'm') : ABSENT_VALUE,
  };
}

export function createFormulas(model: ElectricModel): ElectricFormulas {
  const values = formatValues(model);
  const nearest = measureNearestCharge(model);
  const fieldStrength = typesetValue(values.fieldStrength, 'positive');
  const potential = typesetValue(values.potential, 'voltage');
  const charge = typesetValue(values.charge);
  const substitutedProduct = tex`${charge} × ${fieldStrength} = ${typesetValue(values.force, 'charge')}`;
  const nearestField = nearest
    ? tex` = k \frac{${charge}}{\paren{${typesetValue(values.distance)}}^2} = ${typesetValue(formatQuantity(nearest.fieldStrength, 'V/m'), 'positive')}`
    : '';
  return {
    inverseSquare: LAWS.middleSchool,
    forceProduct: tex`${F} = q × ${E} = ${substitutedProduct}`,
    coulomb: tex`${colorize('positive', 'E_1')} = k \frac{q}{r^2}${nearestField}`,
    superposition: tex`${LAWS.highSchool} \quad ${E} = ${fieldStrength}`,
    force: tex`${F} = q${E} = ${substitutedProduct}`,
    potential: tex`${V} = ∑ k \frac{q_i}{r_i} = ${potential}`,
    vectorSum: tex`${LAWS.university} \quad ${E} = ${fieldStrength}`,
    gradient: tex`${E_VECTOR} = -∇${V} \quad ${V} = \frac{1}{4πε_0} ∑ \frac{q_i}{r_i} = ${potential}`,
    gauss: tex`∮ ${E_VECTOR} ⋅ \text{d}\bold{A} = \frac{Q}{ε_0} = \frac{${typesetValue(values.netCharge)}}{ε_0} = ${typesetValue(values.flux)}`,
  };
}

export function getFormula({ parameters, model, level }: ElectricContext): string {
  const hasReading = parameters.showsProbe && model.sources.length > 0;
  return hasReading
    ? tex`${LAWS[level]} \quad ${E} = ${typesetValue(formatFieldStrength(model), 'positive')}`
    : LAWS[level];
}

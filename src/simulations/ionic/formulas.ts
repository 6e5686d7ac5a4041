import { colorize, tex, typesetValue } from '../../components/formula/formulaSource';
import { formatNumber } from '../../i18n/formatQuantity';
import { REFERENCE_TEMPERATURE, TEMPERATURE_COEFFICIENT } from './electrolyte';
import type { IonicParameters } from './parameters';
import type { IonicContext } from './types';
import { type VariableKey, VARIABLES } from './variables';

type FormulaKey =
  | 'fieldDivision'
  | 'driftProduct'
  | 'conductivityProduct'
  | 'field'
  | 'drift'
  | 'ionDensity'
  | 'conductivity'
  | 'currentDensity'
  | 'mobility'
  | 'forceBalance'
  | 'conductivitySum'
  | 'einsteinRelation';

function typesetSymbol(key: VariableKey): string {
  return colorize(VARIABLES[key].color, VARIABLES[key].symbol);
}

const V = typesetSymbol('voltage');
const E = typesetSymbol('field');
const MU = typesetSymbol('mobility');
const REFERENCE_MU = typesetSymbol('referenceMobility');
const T = typesetSymbol('temperature');
const C = typesetSymbol('concentration');
const N = typesetSymbol('ionDensity');
const SIGMA = typesetSymbol('conductivity');
const J = typesetSymbol('currentDensity');
const V_D = typesetSymbol('driftVelocity');
const N_A = typesetSymbol('avogadroConstant');
const K_B = typesetSymbol('boltzmannConstant');

function substituteValue(key: VariableKey, parameters: IonicParameters): string {
  return typesetValue(VARIABLES[key].formatValue(parameters), VARIABLES[key].color);
}

function substituteSiConcentration({ concentration }: IonicParameters): string {
  return typesetValue(`${formatNumber(concentration)} mol/m³`, VARIABLES.concentration.color);
}

/** Each function returns formula source with the present values. */
export const FORMULAS: Record<FormulaKey, (parameters: IonicParameters) => string> = {
  fieldDivision: (parameters) =>
    tex`${E} = ${V} ÷ d = ${substituteValue('voltage', parameters)} ÷ ${substituteValue('gap', parameters)} = ${substituteValue('field', parameters)}`,
  driftProduct: (parameters) => tex`${V_D} = ${MU} × ${E} = ${substituteValue('driftVelocity', parameters)}`,
  conductivityProduct: (parameters) =>
    tex`${SIGMA} = 2 × ${N} × q × ${MU} = ${substituteValue('conductivity', parameters)}`,
  field: (parameters) =>
    tex`${E} = \frac{${V}}{d} = \frac{${substituteValue('voltage', parameters)}}{${substituteValue('gap', parameters)}} = ${substituteValue('field', parameters)}`,
  drift: (parameters) => tex`${V_D} = ${MU}${E} = ${substituteValue('driftVelocity', parameters)}`,
  ionDensity: (parameters) =>
    tex`${N} = ${C}${N_A} = ${substituteSiConcentration(parameters)} × ${N_A} = ${substituteValue('ionDensity', parameters)}`,
  conductivity: (parameters) => tex`${SIGMA} = 2${N}q${MU} = ${substituteValue('conductivity', parameters)}`,
  currentDensity: (parameters) =>
    tex`${J} = 2${N}q${V_D} = ${SIGMA}${E} = ${substituteValue('currentDensity', parameters)}`,
  mobility: (parameters) =>
    tex`${MU} = ${REFERENCE_MU}[1 + ${TEMPERATURE_COEFFICIENT}(${T} - ${REFERENCE_TEMPERATURE})] = ${substituteValue('mobility', parameters)}`,
  forceBalance: () => tex`q${E} = 6πηa\,${V_D} ⇒ ${MU} = \frac{q}{6πηa}`,
  conductivitySum: (parameters) =>
    tex`${SIGMA} = ∑_i ${N}_i \abs{q_i} ${MU}_i = 2${N}q${MU} = ${substituteValue('conductivity', parameters)}`,
  einsteinRelation: (parameters) =>
    tex`D = \frac{${MU}${K_B}${T}}{q} = ${substituteValue('diffusionCoefficient', parameters)}`,
};

export function getFormula({ parameters, level }: IonicContext): string {
  return level === 'middleSchool'
    ? tex`${FORMULAS.driftProduct(parameters)} \quad ${SIGMA} = ${substituteValue('conductivity', parameters)}`
    : tex`${FORMULAS.drift(parameters)} \quad ${FORMULAS.conductivity(parameters)}`;
}

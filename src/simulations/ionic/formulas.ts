import { colorize, tex, typesetValue } from '../../components/formula/formulaSource';
import { formatParameter } from '../../components/parameters/formatParameter';
import { formatNumber, formatQuantity, formatScientific } from '../../i18n/formatQuantity';
import { ELEMENTARY_CHARGE } from '../../physics/constants';
import {
  computeConductivity,
  computeCurrentDensity,
  computeDiffusionCoefficient,
  computeDriftVelocity,
  computeElectricField,
  computeIonDensity,
  computeMobility,
  ELECTRODE_GAP,
  REFERENCE_TEMPERATURE,
  TEMPERATURE_COEFFICIENT,
} from './electrolyte';
import { type IonicParameters, PARAMETERS } from './parameters';
import type { IonicStrings } from './strings/en';
import type { IonicContext } from './types';

export type VariableKey = keyof IonicStrings['variables'];
export type FormulaKey =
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

/** Without a prefix, so that dividing the voltage by it gives the field in V/m. */
export const GAP_TEXT = `${ELECTRODE_GAP} m`;

/** The formula source and the color of each variable. */
export const SYMBOLS = {
  voltage: PARAMETERS.voltage,
  gap: { symbol: 'd', color: 'onSurface' },
  field: { symbol: 'E', color: 'positive' },
  mobility: { symbol: 'μ', color: PARAMETERS.mobility.color },
  referenceMobility: PARAMETERS.mobility,
  temperature: PARAMETERS.temperature,
  driftVelocity: { symbol: 'v_d', color: 'onSurface' },
  concentration: PARAMETERS.concentration,
  ionDensity: { symbol: 'n', color: PARAMETERS.concentration.color },
  ionCharge: { symbol: 'q', color: 'onSurface' },
  conductivity: { symbol: 'σ', color: 'current' },
  currentDensity: { symbol: 'J', color: 'current' },
  diffusionCoefficient: { symbol: 'D', color: 'onSurface' },
} as const;

function typesetSymbol(key: VariableKey): string {
  return colorize(SYMBOLS[key].color, SYMBOLS[key].symbol);
}

const V = typesetSymbol('voltage');
const E = typesetSymbol('field');
const MU = typesetSymbol('mobility');
const MU_0 = typesetSymbol('referenceMobility');
const T = typesetSymbol('temperature');
const C = typesetSymbol('concentration');
const N = typesetSymbol('ionDensity');
const SIGMA = typesetSymbol('conductivity');
const J = typesetSymbol('currentDensity');

export function formatValues(parameters: IonicParameters): Record<VariableKey, string> {
  return {
    voltage: formatQuantity(parameters.voltage, 'V'),
    gap: GAP_TEXT,
    field: formatQuantity(computeElectricField(parameters), 'V/m'),
    mobility: formatScientific(computeMobility(parameters), PARAMETERS.mobility.unit),
    referenceMobility: formatParameter(PARAMETERS.mobility, parameters.mobility),
    temperature: formatParameter(PARAMETERS.temperature, parameters.temperature),
    driftVelocity: formatQuantity(computeDriftVelocity(parameters), 'm/s'),
    concentration: formatParameter(PARAMETERS.concentration, parameters.concentration),
    ionDensity: formatScientific(computeIonDensity(parameters), 'm⁻³'),
    ionCharge: formatScientific(ELEMENTARY_CHARGE, 'C'),
    conductivity: formatQuantity(computeConductivity(parameters), 'S/m'),
    currentDensity: formatQuantity(computeCurrentDensity(parameters), 'A/m²'),
    diffusionCoefficient: formatScientific(computeDiffusionCoefficient(parameters), 'm²/s'),
  };
}

export function createFormulas(parameters: IonicParameters): Record<FormulaKey, string> {
  const values = formatValues(parameters);
  const typeset = (key: VariableKey): string => typesetValue(values[key], SYMBOLS[key].color);
  const molarDensity = typesetValue(
    `${formatNumber(parameters.concentration)} mol/m³`,
    SYMBOLS.concentration.color,
  );
  return {
    fieldDivision: tex`${E} = ${V} ÷ d = ${typeset('voltage')} ÷ ${typeset('gap')} = ${typeset('field')}`,
    driftProduct: tex`v_d = ${MU} × ${E} = ${typeset('driftVelocity')}`,
    conductivityProduct: tex`${SIGMA} = 2 × ${N} × q × ${MU} = ${typeset('conductivity')}`,
    field: tex`${E} = \frac{${V}}{d} = \frac{${typeset('voltage')}}{${typeset('gap')}} = ${typeset('field')}`,
    drift: tex`v_d = ${MU}${E} = ${typeset('driftVelocity')}`,
    ionDensity: tex`${N} = ${C}N_A = ${molarDensity} × N_A = ${typeset('ionDensity')}`,
    conductivity: tex`${SIGMA} = 2${N}q${MU} = ${typeset('conductivity')}`,
    currentDensity: tex`${J} = 2${N}qv_d = ${SIGMA}${E} = ${typeset('currentDensity')}`,
    mobility: tex`${MU} = ${MU_0}[1 + ${TEMPERATURE_COEFFICIENT}(${T} - ${REFERENCE_TEMPERATURE})] = ${typeset('mobility')}`,
    forceBalance: tex`q${E} = 6πηa\,v_d ⇒ ${MU} = \frac{q}{6πηa}`,
    conductivitySum: tex`${SIGMA} = ∑_i ${N}_i \abs{q_i} ${MU}_i = 2${N}q${MU} = ${typeset('conductivity')}`,
    einsteinRelation: tex`D = \frac{${MU}k_B${T}}{q} = ${typeset('diffusionCoefficient')}`,
  };
}

export function getFormula({ parameters, level }: IonicContext): string {
  const formulas = createFormulas(parameters);
  if (level === 'middleSchool') {
    const conductivity = typesetValue(formatValues(parameters).conductivity, SYMBOLS.conductivity.color);
    return tex`${formulas.driftProduct} \quad ${SIGMA} = ${conductivity}`;
  }
  return tex`${formulas.drift} \quad ${formulas.conductivity}`;
}

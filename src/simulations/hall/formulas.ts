import { colorize, tex, typesetValue } from '../../components/formula/formulaSource';
import { formatParameter } from '../../components/parameters/formatParameter';
import { formatQuantity, formatScientific } from '../../i18n/formatQuantity';
import type { ExplanationLevel } from '../../types/explanation';
import type { ColorName } from '../../types/palette';
import {
  computeDriftVelocity,
  computeHallCoefficient,
  computeHallField,
  computeHallVoltage,
  computeMagneticForce,
  computeSheetCharge,
  computeSignedCurrent,
  computeSignedFluxDensity,
  getCarrierCharge,
  SLAB_WIDTH,
} from './model';
import { type HallParameters, PARAMETERS } from './parameters';
import type { HallStrings } from './strings/en';
import type { HallContext } from './types';

export type VariableKey = keyof HallStrings['variables'];
type HallFormulas = Record<
  | 'lorentzForce'
  | 'forceBalance'
  | 'driftVelocity'
  | 'sheetCharge'
  | 'division'
  | 'substitution'
  | 'equationOfMotion'
  | 'hallField'
  | 'hallCoefficient'
  | 'coefficientSubstitution',
  string
>;

export const HALL_VOLTAGE_SYMBOL = colorize('voltage', tex`V_{\text{H}}`);
export const HALL_COEFFICIENT_SYMBOL = tex`R_{\text{H}}`;
const I = colorize('current', 'I');
const B = colorize('flux', 'B');
const E = colorize('positive', 'E');
const n = colorize('primary', 'n');
const HALL_FRACTION = tex`\frac{${I}${B}}{${n}qt}`;
const EXPANDED_HALL_FRACTION = tex`\frac{${I} × ${B}}{${n} × q × t}`;

export function formatHallVoltage(parameters: HallParameters): string {
  return formatQuantity(computeHallVoltage(parameters), 'V', { isSigned: true });
}

export function formatValues(parameters: HallParameters): Record<VariableKey, string> {
  return {
    hallVoltage: formatHallVoltage(parameters),
    current: formatQuantity(computeSignedCurrent(parameters), 'A'),
    fluxDensity: formatQuantity(computeSignedFluxDensity(parameters), 'T'),
    carrierDensity: formatScientific(parameters.carrierDensity, 'm⁻³'),
    carrierCharge: formatScientific(getCarrierCharge(parameters), 'C', { isSigned: true }),
    thickness: formatParameter(PARAMETERS.thickness, parameters.thickness),
    width: formatQuantity(SLAB_WIDTH, 'm'),
    driftVelocity: formatQuantity(computeDriftVelocity(parameters), 'm/s'),
    hallField: formatQuantity(computeHallField(parameters), 'V/m'),
    hallCoefficient: formatScientific(computeHallCoefficient(parameters), 'm³/C'),
  };
}

/** Typesets a value that follows a multiplication sign, in parentheses if it has a sign of its own. */
function typesetFactor(text: string, color?: ColorName): string {
  const value = typesetValue(text, color);
  return /^[+−]/.test(text) ? `(${value})` : value;
}

export function createFormulas(parameters: HallParameters): HallFormulas {
  const values = formatValues(parameters);
  const hallVoltage = typesetValue(values.hallVoltage, 'voltage');
  const hallField = typesetValue(values.hallField, 'positive');
  const hallCoefficient = typesetValue(values.hallCoefficient);
  const thickness = typesetValue(values.thickness);
  const force = typesetValue(formatScientific(Math.abs(computeMagneticForce(parameters)), 'N'), 'charge');
  const sheetCharge = typesetValue(formatQuantity(computeSheetCharge(parameters), 'C/m²'));
  const product = tex`${typesetValue(values.current, 'current')} × ${typesetFactor(values.fluxDensity, 'flux')}`;
  const [velocityVector, electricVector, magneticVector] = [
    tex`\bold{v}`,
    colorize('positive', tex`\bold{E}`),
    colorize('flux', tex`\bold{B}`),
  ];
  return {
    lorentzForce: tex`${colorize('charge', 'F')} = \abs{qv${B}} = ${force}`,
    forceBalance: tex`q${E} = qv${B} \quad ${E} = v${B} = ${hallField}`,
    driftVelocity: tex`v = \frac{${I}}{${n}qwt} = ${typesetValue(values.driftVelocity)}`,
    sheetCharge: tex`${n} × q × t = ${sheetCharge}`,
    division: tex`${HALL_VOLTAGE_SYMBOL} = ${EXPANDED_HALL_FRACTION} = \frac{${product}}{${sheetCharge}} = ${hallVoltage}`,
    substitution: tex`${HALL_VOLTAGE_SYMBOL} = ${E}w = ${HALL_FRACTION} = \frac{${product}}{${sheetCharge}} = ${hallVoltage}`,
    equationOfMotion: tex`q(${electricVector} + ${velocityVector} × ${magneticVector}) - \frac{m${velocityVector}}{τ} = 0`,
    hallField: tex`${colorize('positive', 'E_y')} = v_x${B} = \frac{J_x${B}}{${n}q} = ${hallField}`,
    hallCoefficient: tex`${HALL_COEFFICIENT_SYMBOL} = \frac{${colorize('positive', 'E_y')}}{J_x${B}} = \frac{1}{${n}q} = ${hallCoefficient}`,
    coefficientSubstitution: tex`${HALL_VOLTAGE_SYMBOL} = ${HALL_COEFFICIENT_SYMBOL}\frac{${I}${B}}{t} = ${HALL_COEFFICIENT_SYMBOL} × \frac{${product}}{${thickness}} = ${hallVoltage}`,
  };
}

const EXPRESSION_BY_LEVEL: Record<ExplanationLevel, string> = {
  middleSchool: EXPANDED_HALL_FRACTION,
  highSchool: HALL_FRACTION,
  university: tex`${HALL_COEFFICIENT_SYMBOL}\frac{${I}${B}}{t} = ${HALL_FRACTION}`,
};

export function getFormula({ parameters, level }: HallContext): string {
  return tex`${HALL_VOLTAGE_SYMBOL} = ${EXPRESSION_BY_LEVEL[level]} = ${typesetValue(formatHallVoltage(parameters), 'voltage')}`;
}

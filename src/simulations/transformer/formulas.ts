import { colorize, tex, typesetValue } from '../../components/formula/formulaSource';
import { formatNumber, formatQuantity } from '../../i18n/formatQuantity';
import type { ExplanationLevel } from '../../types/explanation';
import {
  computePeakFlux,
  computePeakVoltage,
  computeReflectedResistance,
  computeTurnsRatio,
  computeWindings,
} from './model';
import type { TransformerParameters } from './parameters';
import type { TransformerStrings } from './strings/en';
import type { TransformerContext } from './types';

export type VariableKey = keyof TransformerStrings['variables'];
type FormulaKey =
  | 'summary'
  | 'secondaryVoltage'
  | 'inputPower'
  | 'outputPower'
  | 'inducedEmf'
  | 'voltageRatio'
  | 'powerBalance'
  | 'currentRatio'
  | 'peakVoltage'
  | 'terminalVoltage'
  | 'waveforms'
  | 'peakFlux'
  | 'ampereLaw'
  | 'reflectedResistance';

const [V1, V2] = ['V_1', 'V_2'].map((symbol) => colorize('voltage', symbol));
const [I1, I2] = ['I_1', 'I_2'].map((symbol) => colorize('current', symbol));
const [N1, N2, R, F] = ['N_1', 'N_2', 'R', 'f'].map((symbol) => colorize('primary', symbol));
const [FLUX, PEAK_FLUX] = ['Φ', 'Φ_0'].map((symbol) => colorize('flux', symbol));
const [INSTANT_V1, INSTANT_V2] = ['v_1', 'v_2'].map((symbol) => colorize('voltage', symbol));
const [INSTANT_I1, INSTANT_I2] = ['i_1', 'i_2'].map((symbol) => colorize('current', symbol));
const [EMF1, EMF2] = ['ε_1', 'ε_2'].map((symbol) => colorize('voltage', symbol));
const MEAN_FLUX_RATE = tex`\frac{Δ${FLUX}}{Δt}`;
const FLUX_RATE = tex`\frac{\text{d}${FLUX}}{\text{d}t}`;

export function formatValues(parameters: TransformerParameters): Record<VariableKey, string> {
  const { primary, secondary } = computeWindings(parameters);
  return {
    primaryVoltage: formatQuantity(primary.voltage, 'V'),
    secondaryVoltage: formatQuantity(secondary.voltage, 'V'),
    primaryTurnCount: String(primary.turnCount),
    secondaryTurnCount: String(secondary.turnCount),
    primaryCurrent: formatQuantity(primary.current, 'A'),
    secondaryCurrent: formatQuantity(secondary.current, 'A'),
    primaryPower: formatQuantity(primary.power, 'W'),
    secondaryPower: formatQuantity(secondary.power, 'W'),
    loadResistance: formatQuantity(parameters.loadResistance, 'Ω'),
    frequency: formatQuantity(parameters.frequency, 'Hz'),
    peakFlux: formatQuantity(computePeakFlux(parameters), 'Wb'),
  };
}

export function createFormulas(parameters: TransformerParameters): Record<FormulaKey, string> {
  const values = formatValues(parameters);
  const v1 = typesetValue(values.primaryVoltage, 'voltage');
  const v2 = typesetValue(values.secondaryVoltage, 'voltage');
  const i1 = typesetValue(values.primaryCurrent, 'current');
  const i2 = typesetValue(values.secondaryCurrent, 'current');
  const n1 = typesetValue(values.primaryTurnCount, 'primary');
  const n2 = typesetValue(values.secondaryTurnCount, 'primary');
  const p1 = typesetValue(values.primaryPower);
  const p2 = typesetValue(values.secondaryPower);
  const ratio = typesetValue(formatNumber(computeTurnsRatio(parameters)));
  const inverseRatio = typesetValue(formatNumber(1 / computeTurnsRatio(parameters)));
  const peakVoltage = formatQuantity(computePeakVoltage(computeWindings(parameters).primary), 'V');
  const reflectedResistance = formatQuantity(computeReflectedResistance(parameters), 'Ω');
  const currentRatio = tex`\frac{${I2}}{${I1}} = \frac{${N1}}{${N2}} = ${inverseRatio}`;
  return {
    summary: tex`\frac{${V2}}{${V1}} = \frac{${N2}}{${N1}} = \frac{${I1}}{${I2}} = ${ratio} \quad ${currentRatio}`,
    secondaryVoltage: tex`${V2} = ${V1} × \frac{${N2}}{${N1}} = ${v1} × \frac{${n2}}{${n1}} = ${v2}`,
    inputPower: tex`P_1 = ${V1} × ${I1} = ${v1} × ${i1} = ${p1}`,
    outputPower: tex`P_2 = ${V2} × ${I2} = ${v2} × ${i2} = ${p2}`,
    inducedEmf: tex`${EMF1} = -${N1}${MEAN_FLUX_RATE} \quad ${EMF2} = -${N2}${MEAN_FLUX_RATE}`,
    voltageRatio: tex`\frac{${V2}}{${V1}} = \frac{${N2}}{${N1}} = \frac{${n2}}{${n1}} = ${ratio}`,
    powerBalance: tex`${V1}${I1} = ${V2}${I2} = \frac{${V2}^2}{${R}} = ${p2}`,
    currentRatio,
    peakVoltage: tex`\sqrt{2}\,${V1} = \sqrt{2} × ${v1} = ${typesetValue(peakVoltage, 'voltage')}`,
    terminalVoltage: tex`${INSTANT_V1} = ${N1}${FLUX_RATE} \quad ${INSTANT_V2} = ${N2}${FLUX_RATE}`,
    waveforms: tex`${INSTANT_V1} = \sqrt{2}\,${V1} \sin ωt \quad ${FLUX} = -${PEAK_FLUX} \cos ωt`,
    peakFlux: tex`${PEAK_FLUX} = \frac{\sqrt{2}\,${V1}}{2π${F}${N1}} = ${typesetValue(values.peakFlux, 'flux')}`,
    ampereLaw: tex`${N1}${INSTANT_I1} - ${N2}${INSTANT_I2} = \frac{l}{μA}${FLUX} → 0`,
    reflectedResistance: tex`\frac{${V1}}{${I1}} = \paren{\frac{${N1}}{${N2}}}^2 ${R} = ${typesetValue(reflectedResistance, 'primary')}`,
  };
}

const FORMULA_BY_LEVEL: Record<ExplanationLevel, FormulaKey> = {
  middleSchool: 'secondaryVoltage',
  highSchool: 'summary',
  university: 'summary',
};

export function getFormula({ parameters, level }: TransformerContext): string {
  return createFormulas(parameters)[FORMULA_BY_LEVEL[level]];
}

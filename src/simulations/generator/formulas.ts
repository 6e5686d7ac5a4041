import { colorize, tex, typesetValue } from '../../components/formula/formulaSource';
import { formatNumber, formatQuantity } from '../../i18n/formatQuantity';
import { FULL_TURN } from '../../physics/constants';
import type { ExplanationLevel } from '../../types/explanation';
import type { SimulationState } from '../../types/simulation';
import {
  COIL_AREA,
  computeEmf,
  computeFlux,
  computeFrequency,
  computeMeanPower,
  computeMeanTorque,
  computePeakEmf,
  computePower,
  computeRmsEmf,
  type GeneratorModel,
} from './model';
import type { GeneratorParameters } from './parameters';
import type { GeneratorStrings } from './strings/en';
import type { GeneratorContext } from './types';

type GeneratorState = SimulationState<GeneratorParameters, GeneratorModel>;
export type VariableKey = keyof GeneratorStrings['variables'];
type FormulaKey =
  | 'peakProduct'
  | 'substitutedPeakProduct'
  | 'turnRate'
  | 'peakAndMeanPower'
  | 'flux'
  | 'sinusoid'
  | 'peak'
  | 'sideEmf'
  | 'power'
  | 'meanPower'
  | 'rms'
  | 'faraday'
  | 'motionalEmf'
  | 'torque'
  | 'meanTorque';

const DEGREES_PER_TURN = 360;

const EMF = colorize('voltage', 'ε');
const PEAK_EMF = colorize('voltage', 'ε_0');
const SQUARED_PEAK_EMF = colorize('voltage', 'ε_0^2');
const FLUX = colorize('flux', 'Φ');
const B = colorize('flux', 'B');
const N = colorize('primary', 'N');
const OMEGA = colorize('primary', 'ω');
const R = colorize('primary', 'R');
const PEAK_FACTORS = tex`${N}${B}A${OMEGA}`;

export function formatValues({ parameters, model: { phase } }: GeneratorState): Record<VariableKey, string> {
  return {
    fluxDensity: formatQuantity(parameters.fluxDensity, 'T'),
    turnCount: formatNumber(parameters.turnCount),
    area: `${formatNumber(COIL_AREA)} m²`,
    angularFrequency: formatQuantity(parameters.angularFrequency, 'rad/s'),
    loadResistance: formatQuantity(parameters.loadResistance, 'Ω'),
    frequency: formatQuantity(computeFrequency(parameters), 'Hz'),
    angle: `${formatNumber(Math.round((phase / FULL_TURN) * DEGREES_PER_TURN) % DEGREES_PER_TURN)}°`,
    flux: formatQuantity(computeFlux(parameters, phase), 'Wb'),
    emf: formatQuantity(computeEmf(parameters, phase), 'V'),
    peakEmf: formatQuantity(computePeakEmf(parameters), 'V'),
    rmsEmf: formatQuantity(computeRmsEmf(parameters), 'V'),
    power: formatQuantity(computePower(parameters, phase), 'W'),
    meanPower: formatQuantity(computeMeanPower(parameters), 'W'),
    meanTorque: formatQuantity(computeMeanTorque(parameters), 'N·m'),
  };
}

export function createFormulas(state: GeneratorState): Record<FormulaKey, string> {
  const values = formatValues(state);
  const peakEmf = typesetValue(values.peakEmf, 'voltage');
  const angularFrequency = typesetValue(values.angularFrequency, 'primary');
  const factors = tex`${typesetValue(values.turnCount, 'primary')} × ${typesetValue(values.fluxDensity, 'flux')} × ${typesetValue(values.area)} × ${angularFrequency}`;
  const meanPower = tex`\bar{P} = \frac{${SQUARED_PEAK_EMF}}{2${R}} = ${typesetValue(values.meanPower)}`;
  const product = tex`${PEAK_EMF} = ${N} × ${B} × A × ${OMEGA}`;
  const sine = tex`\sin ${OMEGA}t`;
  return {
    peakProduct: tex`${product} = ${peakEmf}`,
    substitutedPeakProduct: tex`${product} = ${factors} = ${peakEmf}`,
    turnRate: tex`f = ${OMEGA} ÷ (2π) = ${typesetValue(values.frequency)}`,
    peakAndMeanPower: tex`${PEAK_EMF} = ${PEAK_FACTORS} = ${peakEmf} \quad ${meanPower}`,
    flux: tex`${FLUX} = ${B}A \cos ${OMEGA}t = ${typesetValue(values.flux, 'flux')}`,
    sinusoid: tex`${EMF} = ${PEAK_FACTORS} ${sine} = ${typesetValue(values.emf, 'voltage')}`,
    peak: tex`${PEAK_EMF} = ${PEAK_FACTORS} = ${factors} = ${peakEmf}`,
    sideEmf: tex`${EMF} = 2${N}v${B}l ${sine}`,
    power: tex`P = \frac{${colorize('voltage', 'ε^2')}}{${R}} = ${typesetValue(values.power)}`,
    meanPower,
    rms: tex`${colorize('voltage', tex`V_{\text{e}}`)} = \frac{${PEAK_EMF}}{\sqrt{2}} = ${typesetValue(values.rmsEmf, 'voltage')}`,
    faraday: tex`${EMF} = -${N}\frac{\text{d}${FLUX}}{\text{d}t} = ${PEAK_FACTORS} ${sine} = ${peakEmf} ${sine}`,
    motionalEmf: tex`${EMF} = ${N} ∮ (\bold{v} × ${colorize('flux', tex`\bold{B}`)}) ⋅ \text{d}\bold{l}`,
    torque: tex`τ = ${N}${colorize('current', 'I')}A${B} ${sine} ⇒ τ${OMEGA} = ${EMF}${colorize('current', 'I')} = P`,
    meanTorque: tex`\bar{τ} = \frac{\bar{P}}{${OMEGA}} = ${typesetValue(values.meanTorque)}`,
  };
}

const FORMULA_BY_LEVEL: Record<ExplanationLevel, FormulaKey> = {
  middleSchool: 'peakProduct',
  highSchool: 'peakAndMeanPower',
  university: 'faraday',
};

export function getFormula(context: GeneratorContext): string {
  return createFormulas(context)[FORMULA_BY_LEVEL[context.level]];
}

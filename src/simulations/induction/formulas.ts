import { colorize, tex, typesetValue } from '../../components/formula/formulaSource';
import { formatNumber, formatQuantity } from '../../i18n/formatQuantity';
import type { ExplanationLevel } from '../../types/explanation';
import {
  CIRCUIT_RESISTANCE,
  computeCurrent,
  computeEmf,
  computeFlux,
  HALF_FLUX_DISTANCE,
  MAXIMUM_FLUX,
} from './faraday';
import { computePeakEmf, type Peak } from './measurement';
import { getEmf, getMeasurement } from './model';
import type { InductionStrings } from './strings/en';
import type { InductionContext } from './types';

export type VariableKey = keyof InductionStrings['variables'];

const EMF = colorize('voltage', 'ε');
const FLUX = colorize('flux', 'Φ');
const I = colorize('current', 'I');
const N = colorize('primary', 'N');
const VOLTAGE = colorize('voltage', 'V');
const TURN_VOLTAGE = colorize('flux', 'V_1');

const FLUX_RATE_SYMBOLS = {
  highSchool: tex`\frac{Δ${FLUX}}{Δt}`,
  university: tex`\frac{\text{d}${FLUX}}{\text{d}t}`,
};

export function formatValues({ parameters, model }: InductionContext): Record<VariableKey, string> {
  const { fluxRate, velocity } = getMeasurement(model);
  const emf = getEmf({ parameters, model });
  return {
    emf: formatQuantity(emf, 'V'),
    voltage: formatQuantity(emf, 'V'),
    turnVoltage: formatQuantity(computeEmf(1, fluxRate), 'V'),
    turnCount: formatNumber(parameters.turnCount),
    flux: formatQuantity(computeFlux(model.magnetPosition, parameters.leadingPole), 'Wb'),
    fluxRate: formatQuantity(fluxRate, 'Wb/s'),
    current: formatQuantity(computeCurrent(emf), 'A'),
    resistance: formatQuantity(CIRCUIT_RESISTANCE, 'Ω'),
    position: formatQuantity(model.magnetPosition, 'm'),
    velocity: formatQuantity(velocity, 'm/s'),
  };
}

/** Returns Faraday's law as written at `level`, with the values substituted. */
function createLawFormula(level: ExplanationLevel, turnCount: number, fluxRate: number): string {
  const turns = typesetValue(formatNumber(turnCount), 'primary');
  const emf = typesetValue(formatQuantity(computeEmf(turnCount, fluxRate), 'V'), 'voltage');
  if (level === 'middleSchool') {
    const text = formatQuantity(computeEmf(1, fluxRate), 'V');
    const turnVoltage = typesetValue(text.startsWith('−') ? `(${text})` : text, 'flux');
    return tex`${VOLTAGE} = ${N} × ${TURN_VOLTAGE} = ${turns} × ${turnVoltage} = ${emf}`;
  }
  // As a fraction, a negative rate needs no parentheses, which keeps the formula on one line.
  const rate = colorize('flux', tex`\frac{\text{${formatQuantity(fluxRate, 'Wb')}}}{\text{s}}`);
  return tex`${EMF} = -${N}${FLUX_RATE_SYMBOLS[level]} = -${turns} × ${rate} = ${emf}`;
}

/** Returns the law and the current that it drives, at the instant of `peak`. */
export function createPeakFormulas(level: ExplanationLevel, peak: Peak): string[] {
  const emf = typesetValue(formatQuantity(computePeakEmf(peak), 'V'), 'voltage');
  const resistance = typesetValue(formatQuantity(CIRCUIT_RESISTANCE, 'Ω'));
  const current = typesetValue(formatQuantity(computeCurrent(computePeakEmf(peak)), 'A'), 'current');
  return [
    createLawFormula(level, peak.turnCount, peak.fluxRate),
    level === 'middleSchool'
      ? tex`${I} = ${VOLTAGE} ÷ R = ${emf} ÷ ${resistance} = ${current}`
      : tex`${I} = \frac{${EMF}}{R} = \frac{${emf}}{${resistance}} = ${current}`,
  ];
}

export function createUniversityFormulas(
  context: InductionContext,
): Record<'circulation' | 'flux' | 'fluxConstants' | 'chainRule' | 'charge', string> {
  const flux = typesetValue(formatValues(context).flux, 'flux');
  const maximumFlux = typesetValue(formatQuantity(MAXIMUM_FLUX, 'Wb'), 'flux');
  const halfFluxDistance = typesetValue(formatQuantity(HALF_FLUX_DISTANCE, 'm'));
  const centerFlux = colorize('flux', 'Φ_0');
  const sign = context.parameters.leadingPole === 'north' ? '' : '-';
  return {
    circulation: tex`∇ × ${colorize('positive', tex`\bold{E}`)} = -\frac{∂${colorize('flux', tex`\bold{B}`)}}{∂t}`,
    flux: tex`${FLUX} = ${sign}${centerFlux}\frac{d_0^2}{x^2 + d_0^2} = ${flux}`,
    fluxConstants: tex`${centerFlux} = ${maximumFlux} \quad d_0 = ${halfFluxDistance}`,
    chainRule: tex`${EMF} = -${N}v\frac{\text{d}${FLUX}}{\text{d}x}`,
    charge: tex`${colorize('charge', 'Q')} = ∫ ${I}\,\text{d}t = -\frac{${N}Δ${FLUX}}{R}`,
  };
}

export function getFormula({ level, parameters, model }: InductionContext): string {
  return createLawFormula(level, parameters.turnCount, getMeasurement(model).fluxRate);
}

import { colorize, tex, typesetValue } from '../../components/formula/formulaSource';
import { formatNumber, formatQuantity, formatScientific } from '../../i18n/formatQuantity';
import { FULL_TURN, SPEED_OF_LIGHT } from '../../physics/constants';
import type { ExplanationLevel } from '../../types/explanation';
import { computeIntensity, computePeriod, computeWaveSpeed } from './model';
import type { WaveParameters } from './parameters';
import type { WaveStrings } from './strings/en';
import type { WaveContext } from './types';

export type VariableKey = keyof WaveStrings['variables'];

type LiveFormulaKey =
  | 'speedProduct'
  | 'speed'
  | 'phaseVelocity'
  | 'period'
  | 'wavenumber'
  | 'angularFrequency'
  | 'radioFrequency'
  | 'intensityProduct'
  | 'intensity';

const LAMBDA = colorize('primary', 'λ');
const F = colorize('primary', 'f');
const A = colorize('positive', 'A');
const I = colorize('current', 'I');
const [E, B, S] = [colorize('positive', 'E'), colorize('negative', 'B'), colorize('current', 'S')];
const VECTOR_E = colorize('positive', tex`\bold{E}`);
const VECTOR_B = colorize('negative', tex`\bold{B}`);
const VECTOR_S = colorize('current', tex`\bold{S}`);

/** The formulas that do not depend on the parameters. */
export const LAWS = {
  lightSpeedProduct: tex`c = ${LAMBDA} × ${F}`,
  lightSpeed: tex`c = \frac{1}{\sqrt{ε_0 μ_0}} = ${typesetValue(formatScientific(SPEED_OF_LIGHT, 'm/s'))}`,
  vacuumDispersion: tex`c = ${LAMBDA}${F}`,
  poyntingMagnitude: tex`${S} = \frac{${E}${B}}{μ_0}`,
  gaussLaws: tex`∇ ⋅ ${VECTOR_E} = \frac{ρ}{ε_0} \quad ∇ ⋅ ${VECTOR_B} = 0`,
  faradayLaw: tex`∇ × ${VECTOR_E} = -\frac{∂${VECTOR_B}}{∂t}`,
  ampereMaxwellLaw: tex`∇ × ${VECTOR_B} = μ_0 \bold{J} + μ_0 ε_0 \frac{∂${VECTOR_E}}{∂t}`,
  waveEquation: tex`∇^2 ${VECTOR_E} = μ_0 ε_0 \frac{∂^2 ${VECTOR_E}}{∂t^2}`,
  electricField: tex`${VECTOR_E} = ${A} \cos\paren{kx - ωt} \, \hat{\bold{y}}`,
  magneticField: tex`${VECTOR_B} = \frac{${A}}{v} \cos\paren{kx - ωt} \, \hat{\bold{z}}`,
  poyntingVector: tex`${VECTOR_S} = \frac{1}{μ_0} ${VECTOR_E} × ${VECTOR_B}`,
  meanPoyntingVector: tex`⟨${S}⟩ = \frac{1}{2} c ε_0 ${A}^2`,
};

export function getSpeedSymbol({ isVacuum }: WaveParameters): string {
  return isVacuum ? 'c' : 'v';
}

export function formatValues({ parameters, translate }: WaveContext): Record<VariableKey, string> {
  const { wavelength, frequency, amplitude } = parameters;
  return {
    speed: `${formatNumber(computeWaveSpeed(parameters))} ${translate('units.speed')}`,
    wavelength: formatNumber(wavelength),
    frequency: formatQuantity(frequency, 'Hz'),
    amplitude: formatNumber(amplitude),
    period: formatQuantity(computePeriod(parameters), 's'),
    intensity: formatNumber(computeIntensity(parameters)),
    lightSpeed: formatScientific(SPEED_OF_LIGHT, 'm/s'),
    wavenumber: `${formatNumber(FULL_TURN / wavelength)} ${translate('units.wavenumber')}`,
    angularFrequency: formatQuantity(FULL_TURN * frequency, 'rad/s'),
  };
}

export function createLiveFormulas(context: WaveContext): Record<LiveFormulaKey, string> {
  const values = formatValues(context);
  const speedSymbol = getSpeedSymbol(context.parameters);
  const product = `${typesetValue(values.wavelength, 'primary')} × ${typesetValue(values.frequency, 'primary')}`;
  const speed = typesetValue(values.speed);
  const amplitude = typesetValue(values.amplitude, 'positive');
  const intensity = typesetValue(values.intensity, 'current');
  // The text beside this formula takes one length unit as one meter.
  const metricWavelength = typesetValue(`${values.wavelength} m`, 'primary');
  const radioFrequency = typesetValue(formatQuantity(SPEED_OF_LIGHT / context.parameters.wavelength, 'Hz'));
  return {
    speedProduct: tex`${speedSymbol} = ${LAMBDA} × ${F} = ${product} = ${speed}`,
    speed: tex`${speedSymbol} = ${LAMBDA}${F} = ${product} = ${speed}`,
    phaseVelocity: tex`${speedSymbol} = \frac{ω}{k} = ${LAMBDA}${F} = ${product} = ${speed}`,
    period: tex`T = \frac{1}{${F}} = ${typesetValue(values.period)}`,
    wavenumber: tex`k = \frac{2π}{${LAMBDA}} = ${typesetValue(values.wavenumber)}`,
    angularFrequency: tex`ω = 2π${F} = ${typesetValue(values.angularFrequency)}`,
    radioFrequency: tex`\frac{c}{${LAMBDA}} = \frac{${typesetValue(values.lightSpeed)}}{${metricWavelength}} = ${radioFrequency}`,
    intensityProduct: tex`${I} = ${A} × ${A} = ${amplitude} × ${amplitude} = ${intensity}`,
    intensity: tex`${I} = ${A}^2 = ${intensity}`,
  };
}

const FORMULA_BY_LEVEL: Record<ExplanationLevel, LiveFormulaKey> = {
  middleSchool: 'speedProduct',
  highSchool: 'speed',
  university: 'phaseVelocity',
};

export function getFormula(context: WaveContext): string {
  return createLiveFormulas(context)[FORMULA_BY_LEVEL[context.level]];
}

import { colorize, tex, typesetValue } from '../../components/formula/formulaSource';
import { formatNumber, formatQuantity } from '../../i18n/formatQuantity';
import type { ExplanationLevel } from '../../types/explanation';
import { type CapacitorState, getLiveSample, getLiveSegment, NEGLIGIBLE_VOLTAGE } from './model';
import { type CapacitorParameters, PARAMETERS } from './parameters';
import { computeFinalCharge, computeTimeConstant, type Sample, sampleSegment, type Segment } from './segment';
import type { CapacitorContext } from './types';

type ComponentValues = Record<'resistance' | 'capacitance' | 'sourceVoltage' | 'timeConstant', string>;
type SampleValues = Record<'time' | 'charge' | 'current' | 'voltage' | 'resistorVoltage' | 'energy', string>;
type SegmentValues = Record<'startCharge' | 'finalCharge' | 'segmentTime', string>;
type CapacitorValues = ComponentValues & SampleValues & SegmentValues;

const Q = colorize('charge', 'Q');
const I = colorize('current', 'I');
const V = colorize('voltage', 'V');
const V0 = colorize('voltage', 'V_0');
const R = colorize('primary', 'R');
const C = colorize('charge', 'C');
const DECAY = 'e^{-t/τ}';
const DERIVATIVE = tex`\frac{\text{d}${Q}}{\text{d}t}`;

/** The fraction of a change that remains after one time constant. */
const REMAINING_FRACTION = 1 / Math.E;

/** Formats τ or a multiple of it. */
export function formatSeconds(seconds: number): string {
  return formatQuantity(seconds, 's', { keepsDecimal: true });
}

/**
 * Labels the voltage after one time constant: 63% when charging from empty, 37% when discharging, and
 * otherwise in volts, where neither percentage applies. Returns undefined for a curve that is flat.
 */
export function formatLevel(segment: Segment): string | undefined {
  const startVoltage = segment.startCharge / segment.capacitance;
  if (Math.abs(segment.appliedVoltage - startVoltage) < NEGLIGIBLE_VOLTAGE) {
    return undefined;
  }
  const { voltage } = sampleSegment(segment, segment.startSeconds + computeTimeConstant(segment));
  const [lowerVoltage, higherVoltage] = [startVoltage, segment.appliedVoltage].sort((a, b) => a - b);
  return lowerVoltage < NEGLIGIBLE_VOLTAGE
    ? `${Math.round((100 * voltage) / higherVoltage)}%`
    : formatQuantity(voltage, 'V');
}

export function formatComponents(parameters: CapacitorParameters): ComponentValues {
  const { unit, unitScale = 1 } = PARAMETERS.capacitance;
  return {
    resistance: formatQuantity(parameters.resistance, 'Ω'),
    // Capacitors are labeled in µF, as on the slider: 1000 µF rather than 1 mF.
    capacitance: `${formatNumber(parameters.capacitance / unitScale)} ${unit}`,
    sourceVoltage: formatQuantity(parameters.sourceVoltage, 'V'),
    timeConstant: formatSeconds(computeTimeConstant(parameters)),
  };
}

export function formatSample(sample: Sample): SampleValues {
  return {
    time: formatQuantity(sample.seconds, 's'),
    charge: formatQuantity(sample.charge, 'C'),
    current: formatQuantity(sample.current, 'A'),
    voltage: formatQuantity(sample.voltage, 'V'),
    resistorVoltage: formatQuantity(sample.resistorVoltage, 'V'),
    energy: formatQuantity(sample.energy, 'J'),
  };
}

export function formatValues(state: CapacitorState): CapacitorValues {
  const segment = getLiveSegment(state);
  const sample = getLiveSample(state);
  return {
    ...formatComponents(state.parameters),
    ...formatSample(sample),
    startCharge: formatQuantity(segment.startCharge, 'C'),
    finalCharge: formatQuantity(computeFinalCharge(segment), 'C'),
    segmentTime: formatQuantity(sample.seconds - segment.startSeconds, 's'),
  };
}

type ParameterFormulas = Record<
  | 'timeConstantProduct'
  | 'timeConstant'
  | 'loopEquation'
  | 'timeConstantResult'
  | 'chargedLevel'
  | 'dischargedLevel'
  | 'heat',
  string
>;

/** Returns the formulas whose values depend on the parameters alone. */
export function createParameterFormulas(parameters: CapacitorParameters): ParameterFormulas {
  const { capacitance, sourceVoltage, chargingMode } = parameters;
  const values = formatComponents(parameters);
  const timeConstant = typesetValue(values.timeConstant);
  const product = tex`${typesetValue(values.resistance, 'primary')} × ${typesetValue(values.capacitance, 'charge')}`;
  const createLevelFormula = (fraction: number): string =>
    tex`${V}(τ) = ${formatNumber(fraction)} × ${typesetValue(values.sourceVoltage, 'voltage')}
      = ${typesetValue(formatQuantity(fraction * sourceVoltage, 'V'), 'voltage')}`;
  const heat = typesetValue(formatQuantity((capacitance * sourceVoltage ** 2) / 2, 'J'));
  return {
    timeConstantProduct: tex`τ = ${R} × ${C} = ${product} = ${timeConstant}`,
    timeConstant: tex`τ = ${R}${C} = ${product} = ${timeConstant}`,
    timeConstantResult: tex`τ = ${R}${C} = ${timeConstant}`,
    loopEquation: tex`${R}${DERIVATIVE} + \frac{${Q}}{${C}} = ${chargingMode === 'charge' ? V0 : '0'}`,
    chargedLevel: createLevelFormula(1 - REMAINING_FRACTION),
    dischargedLevel: createLevelFormula(REMAINING_FRACTION),
    heat: tex`∫_0^∞ ${I}^2${R} \,\text{d}t = \frac{1}{2}${C}${V0}^2 = ${heat}`,
  };
}

type LiveFormulas = Record<
  'chargeProduct' | 'charge' | 'currentQuotient' | 'current' | 'solution' | 'energy',
  string
>;

/** Returns the formulas that show the present charge, current or energy. */
export function createLiveFormulas(state: CapacitorState): LiveFormulas {
  const values = formatValues(state);
  const charge = typesetValue(values.charge, 'charge');
  const current = typesetValue(values.current, 'current');
  const resistance = typesetValue(values.resistance, 'primary');
  const resistorVoltage = typesetValue(values.resistorVoltage, 'voltage');
  const product = tex`${typesetValue(values.capacitance, 'charge')} × ${typesetValue(values.voltage, 'voltage')}`;
  const drivingVoltage = state.parameters.chargingMode === 'charge' ? tex`${V0} - ${V}` : tex`-${V}`;
  const [Q0, QFinal] = [colorize('charge', 'Q_0'), colorize('charge', 'Q_∞')];
  return {
    chargeProduct: tex`${Q} = ${C} × ${V} = ${product} = ${charge}`,
    charge: tex`${Q} = ${C}${V} = ${product} = ${charge}`,
    currentQuotient: tex`${I} = ${colorize('voltage', 'V_R')} ÷ ${R} = ${resistorVoltage} ÷ ${resistance} = ${current}`,
    current: tex`${I} = \frac{${drivingVoltage}}{${R}} = \frac{${resistorVoltage}}{${resistance}} = ${current}`,
    solution: tex`${Q} = ${QFinal} + (${Q0} - ${QFinal})\,e^{-Δt/τ} = ${charge}`,
    energy: tex`U = \frac{1}{2}${C}${V}^2 = \frac{${Q}^2}{2${C}} = ${typesetValue(values.energy)}`,
  };
}

export const CHARGING_CURVES = [
  tex`${Q} = ${C}${V0}(1 - ${DECAY})`,
  tex`${I} = \frac{${V0}}{${R}}\,${DECAY}`,
  tex`${V} = ${V0}(1 - ${DECAY})`,
];
export const DISCHARGING_CURVES = [
  tex`${Q} = ${C}${V0}\,${DECAY}`,
  tex`${I} = -\frac{${V0}}{${R}}\,${DECAY}`,
  tex`${V} = ${V0}\,${DECAY}`,
];
export const DISPLACEMENT_CURRENT = tex`${I} = ${DERIVATIVE} = εA\frac{\text{d}${colorize('positive', 'E')}}{\text{d}t}`;

export function getFormula({ parameters, level }: CapacitorContext): string {
  const formulas = createParameterFormulas(parameters);
  const formulaByLevel: Record<ExplanationLevel, string> = {
    middleSchool: formulas.timeConstantProduct,
    highSchool: formulas.timeConstant,
    university: tex`${formulas.loopEquation} \quad ${formulas.timeConstantResult}`,
  };
  return formulaByLevel[level];
}

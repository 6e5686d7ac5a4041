import { colorize, tex, typesetValue } from '../../components/formula/formulaSource';
import { formatQuantity, formatScientific } from '../../i18n/formatQuantity';
import type { ExplanationLevel } from '../../types/explanation';
import { computeCurrent, computeElectronRate, computePower } from './model';
import type { CircuitParameters } from './parameters';
import type { CircuitContext } from './types';

type CircuitValues = Record<
  'voltage' | 'resistance' | 'current' | 'power' | 'conductance' | 'electronRate',
  string
>;
type CircuitFormulas = Record<
  'division' | 'ohm' | 'conductance' | 'power' | 'jouleHeating' | 'electronRate' | 'localOhm' | 'loopRule',
  string
>;

const I = colorize('current', 'I');
const V = colorize('voltage', 'V');
const R = colorize('primary', 'R');

export function formatValues(parameters: CircuitParameters): CircuitValues {
  return {
    voltage: formatQuantity(parameters.voltage, 'V'),
    resistance: formatQuantity(parameters.resistance, 'Ω'),
    current: formatQuantity(computeCurrent(parameters), 'A'),
    power: formatQuantity(computePower(parameters), 'W'),
    conductance: formatQuantity(1 / parameters.resistance, 'S'),
    electronRate: formatScientific(computeElectronRate(parameters), 's⁻¹'),
  };
}

export function createFormulas(parameters: CircuitParameters): CircuitFormulas {
  const values = formatValues(parameters);
  const voltage = typesetValue(values.voltage, 'voltage');
  const resistance = typesetValue(values.resistance, 'primary');
  const current = typesetValue(values.current, 'current');
  const power = typesetValue(values.power);
  return {
    division: tex`${I} = ${V} ÷ ${R} = ${voltage} ÷ ${resistance} = ${current}`,
    ohm: tex`${I} = \frac{${V}}{${R}} = \frac{${voltage}}{${resistance}} = ${current}`,
    conductance: tex`${I} = G${V} = ${typesetValue(values.conductance)} × ${voltage} = ${current}`,
    power: tex`P = ${V} × ${I} = ${voltage} × ${current} = ${power}`,
    jouleHeating: tex`P = ${V}${I} = ${I}^2${R} = \frac{${V}^2}{${R}} = ${power}`,
    electronRate: tex`\frac{${I}}{e} = ${typesetValue(values.electronRate)}`,
    localOhm: tex`${colorize('current', tex`\bold{J}`)} = σ${colorize('positive', tex`\bold{E}`)} \quad G = \frac{1}{${R}} = \frac{σA}{L}`,
    loopRule: tex`∮ ${colorize('positive', tex`\bold{E}`)} ⋅ \text{d}\bold{l} = 0 ⇒ ${V} - ${I}${R} = 0`,
  };
}

const FORMULA_BY_LEVEL: Record<ExplanationLevel, keyof CircuitFormulas> = {
  middleSchool: 'division',
  highSchool: 'ohm',
  university: 'ohm',
};

export function getFormula({ parameters, level }: CircuitContext): string {
  return createFormulas(parameters)[FORMULA_BY_LEVEL[level]];
}

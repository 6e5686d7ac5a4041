import { tex } from '../../components/formula/formulaSource';
import { formatParameter } from '../../components/parameters/formatParameter';
import { formatQuantity, formatScientific } from '../../i18n/formatQuantity';
import { AVOGADRO_CONSTANT, BOLTZMANN_CONSTANT, ELEMENTARY_CHARGE } from '../../physics/constants';
import type { VariableDefinition } from '../explanationParts';
import {
  computeConductivity,
  computeCurrentDensity,
  computeDiffusionCoefficient,
  computeDriftVelocity,
  computeElectricField,
  computeIonDensity,
  computeMobility,
  ELECTRODE_GAP,
} from './electrolyte';
import { type IonicParameters, PARAMETERS } from './parameters';
import type { IonicStrings } from './strings/en';

export type VariableKey = keyof IonicStrings['variables'];

interface Variable extends VariableDefinition<IonicStrings> {
  /** A function, so that the 10 Hz text formats only the values that it shows. */
  readonly formatValue: (parameters: IonicParameters) => string;
}

/** Without a prefix, so that dividing the voltage by it gives the field in V/m. */
export const GAP_TEXT = `${ELECTRODE_GAP} m`;

function createSliderVariable(key: keyof IonicParameters): Variable {
  const { symbol, color } = PARAMETERS[key];
  return { symbol, color, formatValue: (parameters) => formatParameter(PARAMETERS[key], parameters[key]) };
}

function createConstantVariable(symbol: string, valueText: string): Variable {
  return { symbol, color: 'onSurface', formatValue: () => valueText };
}

export const VARIABLES: Record<VariableKey, Variable> = {
  voltage: createSliderVariable('voltage'),
  concentration: createSliderVariable('concentration'),
  referenceMobility: createSliderVariable('mobility'),
  temperature: createSliderVariable('temperature'),
  gap: createConstantVariable('d', GAP_TEXT),
  ionCharge: createConstantVariable('q', formatScientific(ELEMENTARY_CHARGE, 'C')),
  avogadroConstant: createConstantVariable(tex`N_{\text{A}}`, formatScientific(AVOGADRO_CONSTANT, 'mol⁻¹')),
  boltzmannConstant: createConstantVariable(tex`k_{\text{B}}`, formatScientific(BOLTZMANN_CONSTANT, 'J/K')),
  field: {
    symbol: 'E',
    color: 'positive',
    middleSchoolNameKey: 'middleSchool.fieldName',
    formatValue: (parameters) => formatQuantity(computeElectricField(parameters), 'V/m'),
  },
  mobility: {
    symbol: 'μ',
    color: PARAMETERS.mobility.color,
    formatValue: (parameters) => formatScientific(computeMobility(parameters), PARAMETERS.mobility.unit),
  },
  driftVelocity: {
    symbol: tex`v_{\text{d}}`,
    color: 'onSurface',
    formatValue: (parameters) => formatQuantity(computeDriftVelocity(parameters), 'm/s'),
  },
  ionDensity: {
    symbol: 'n',
    color: PARAMETERS.concentration.color,
    formatValue: (parameters) => formatScientific(computeIonDensity(parameters), 'm⁻³'),
  },
  conductivity: {
    symbol: 'σ',
    color: 'current',
    formatValue: (parameters) => formatQuantity(computeConductivity(parameters), 'S/m'),
  },
  currentDensity: {
    symbol: 'J',
    color: 'current',
    formatValue: (parameters) => formatQuantity(computeCurrentDensity(parameters), 'A/m²'),
  },
  diffusionCoefficient: {
    symbol: 'D',
    color: 'onSurface',
    formatValue: (parameters) => formatScientific(computeDiffusionCoefficient(parameters), 'm²/s'),
  },
};

export function formatValues<Key extends VariableKey>(
  parameters: IonicParameters,
  keys: readonly Key[],
): Record<Key, string> {
  const entries = keys.map((key) => [key, VARIABLES[key].formatValue(parameters)]);
  return Object.fromEntries(entries) as Record<Key, string>;
}

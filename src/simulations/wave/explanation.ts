import type {
  ExplainedVariable,
  Explanation,
  ExplanationLevel,
  ExplanationSection,
  Question,
} from '../../types/explanation';
import type { ColorName } from '../../types/palette';
import { createLiveFormulas, formatValues, LAWS, type WaveQuantity } from './formulas';
import type { WaveContext } from './types';

export const QUESTIONS: Record<ExplanationLevel, Question> = {
  middleSchool: {
    answerKeys: ['speedDoubles', 'wavelengthHalves', 'wavelengthDoubles'],
    correctAnswerKey: 'wavelengthHalves',
    exampleKey: 'doubleFrequency',
  },
  highSchool: {
    answerKeys: ['quarter', 'half', 'unchanged'],
    correctAnswerKey: 'quarter',
    exampleKey: 'halfAmplitude',
  },
  university: {
    answerKeys: ['backward', 'forward', 'zero'],
    correctAnswerKey: 'forward',
    exampleKey: 'energyFlow',
  },
};

const SYMBOLS: Record<WaveQuantity, { readonly symbol: string; readonly color: ColorName }> = {
  speed: { symbol: 'v', color: 'onSurface' },
  wavelength: { symbol: 'λ', color: 'primary' },
  frequency: { symbol: 'f', color: 'primary' },
  amplitude: { symbol: 'A', color: 'positive' },
  period: { symbol: 'T', color: 'onSurface' },
  intensity: { symbol: 'I', color: 'current' },
  lightSpeed: { symbol: 'c', color: 'onSurface' },
  wavenumber: { symbol: 'k', color: 'onSurface' },
  angularFrequency: { symbol: 'ω', color: 'onSurface' },
};

const QUANTITIES_BY_LEVEL: Record<ExplanationLevel, readonly WaveQuantity[]> = {
  middleSchool: ['speed', 'wavelength', 'frequency', 'amplitude', 'intensity', 'lightSpeed'],
  highSchool: ['speed', 'wavelength', 'frequency', 'period', 'amplitude', 'intensity', 'lightSpeed'],
  university: [
    'speed',
    'wavelength',
    'frequency',
    'wavenumber',
    'angularFrequency',
    'amplitude',
    'intensity',
    'lightSpeed',
  ],
};

function getSections(context: WaveContext): ExplanationSection[] {
  const { level, translate } = context;
  const live = createLiveFormulas(context);
  const createSection = (topic: 'maxwell' | 'light' | 'energy', formulas?: string[]): ExplanationSection => ({
    heading: translate(`${level}.${topic}.heading`),
    text: translate(`${level}.${topic}.text`),
    formulas,
  });
  const text = translate(`${level}.principle`);
  switch (level) {
    case 'middleSchool':
      return [
        { text, formulas: [live.speedProduct] },
        createSection('maxwell'),
        createSection('light', [LAWS.lightSpeedProduct]),
        createSection('energy', [live.intensityProduct]),
      ];
    case 'highSchool':
      return [
        { text, formulas: [live.speed, live.period] },
        createSection('maxwell', [LAWS.lightSpeed]),
        createSection('light', [LAWS.vacuumDispersion, live.radioFrequency]),
        createSection('energy', [LAWS.poyntingMagnitude, live.intensity]),
      ];
    case 'university':
      return [
        {
          text,
          formulas: [
            LAWS.electricField,
            LAWS.magneticField,
            live.wavenumber,
            live.angularFrequency,
            live.phaseVelocity,
          ],
        },
        createSection('maxwell', [LAWS.gaussLaws, LAWS.faradayLaw, LAWS.ampereMaxwellLaw]),
        createSection('light', [LAWS.waveEquation, LAWS.lightSpeed, LAWS.vacuumDispersion]),
        createSection('energy', [LAWS.poyntingVector, LAWS.meanPoyntingVector, live.intensity]),
      ];
  }
}

function getVariables(context: WaveContext): ExplainedVariable[] {
  const values = formatValues(context);
  return QUANTITIES_BY_LEVEL[context.level].map((quantity) => ({
    ...SYMBOLS[quantity],
    name: context.translate(`variables.${quantity}.name`),
    meaning: context.translate(`variables.${quantity}.meaning`),
    value: values[quantity],
  }));
}

export function getExplanation(context: WaveContext): Explanation {
  return {
    title: context.translate('title'),
    sections: getSections(context),
    variables: getVariables(context),
  };
}

export function describeState(context: WaveContext): string {
  const { parameters, translate } = context;
  const { showsElectricField, showsMagneticField, showsPoyntingVector, isVacuum } = parameters;
  return [
    translate('description.wave', formatValues(context)),
    showsElectricField && translate('description.electric'),
    showsMagneticField && translate('description.magnetic'),
    !showsElectricField && !showsMagneticField && translate('description.wavefronts'),
    showsPoyntingVector && translate('description.energy'),
    isVacuum && translate('description.vacuum'),
  ]
    .filter(Boolean)
    .join(' ');
}

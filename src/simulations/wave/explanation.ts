import type { Explanation, ExplanationLevel, ExplanationSection, Question } from '../../types/explanation';
import { describeVariables, type VariableDefinition } from '../explanationParts';
import { createLiveFormulas, formatValues, LAWS, type VariableKey } from './formulas';
import type { WaveStrings } from './strings/en';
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

const VARIABLES: Record<VariableKey, VariableDefinition<WaveStrings>> = {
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

const VARIABLES_BY_LEVEL: Record<ExplanationLevel, readonly VariableKey[]> = {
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
  const createTopicSection = (
    topic: 'maxwell' | 'light' | 'energy',
    formulas?: string[],
  ): ExplanationSection => ({
    heading: translate(`${level}.${topic}.heading`),
    text: translate(`${level}.${topic}.text`),
    formulas,
  });
  const text = translate(`${level}.principle`);
  switch (level) {
    case 'middleSchool':
      return [
        { text, formulas: [live.speedProduct] },
        createTopicSection('maxwell'),
        createTopicSection('light', [LAWS.lightSpeedProduct]),
        createTopicSection('energy', [live.intensityProduct]),
      ];
    case 'highSchool':
      return [
        { text, formulas: [live.speed, live.period] },
        createTopicSection('maxwell', [LAWS.lightSpeed]),
        createTopicSection('light', [LAWS.vacuumDispersion, live.radioFrequency]),
        createTopicSection('energy', [LAWS.poyntingMagnitude, live.intensity]),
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
        createTopicSection('maxwell', [LAWS.gaussLaws, LAWS.faradayLaw, LAWS.ampereMaxwellLaw]),
        createTopicSection('light', [LAWS.waveEquation, LAWS.lightSpeed, LAWS.vacuumDispersion]),
        createTopicSection('energy', [LAWS.poyntingVector, LAWS.meanPoyntingVector, live.intensity]),
      ];
  }
}

export function getExplanation(context: WaveContext): Explanation {
  return {
    title: context.translate('title'),
    sections: getSections(context),
    variables: describeVariables(
      context,
      VARIABLES_BY_LEVEL[context.level],
      VARIABLES,
      formatValues(context),
    ),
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

import { describePosition } from '../../drawing/field/fieldActions';
import { formatQuantity, joinQuantity } from '../../i18n/formatQuantity';
import { findSelectedSource } from '../../physics/field/arrangement';
import type {
  ExplainedVariable,
  Explanation,
  ExplanationLevel,
  ExplanationSection,
  Question,
} from '../../types/explanation';
import { createFormulas, formatValues, splitAngle } from './formulas';
import { computeCompassReading } from './model';
import type { MagneticStrings } from './strings/en';
import type { MagneticContext } from './types';

export const QUESTIONS: Record<ExplanationLevel, Question> = {
  middleSchool: {
    answerKeys: ['right', 'down', 'left'],
    correctAnswerKey: 'left',
    exampleKey: 'singleMagnet',
  },
  highSchool: {
    answerKeys: ['quarter', 'eighth', 'half'],
    correctAnswerKey: 'eighth',
    exampleKey: 'doubleDistance',
  },
  university: {
    answerKeys: ['magicAngle', 'diagonal', 'equator'],
    correctAnswerKey: 'magicAngle',
    exampleKey: 'rightAngle',
  },
};

function getSections({ model, level, translate }: MagneticContext): ExplanationSection[] {
  const formulas = createFormulas(model);
  switch (level) {
    case 'middleSchool':
      return [
        { text: translate('middleSchool.principle') },
        {
          heading: translate('headings.distance'),
          text: translate('middleSchool.distance'),
          formulas: [formulas.inverseCube],
        },
        {
          heading: translate('headings.earth'),
          text: translate('middleSchool.earth'),
          formulas: [formulas.earthRatio],
        },
      ];
    case 'highSchool':
      return [
        { text: translate('highSchool.principle'), formulas: [formulas.axis] },
        {
          heading: translate('headings.direction'),
          text: translate('highSchool.direction'),
          formulas: [formulas.nearest],
        },
        {
          heading: translate('headings.superposition'),
          text: translate('highSchool.superposition'),
          formulas: [formulas.vectorSum],
        },
      ];
    case 'university':
      return [
        { text: translate('university.principle'), formulas: [formulas.dipoleSum, formulas.nearest] },
        {
          heading: translate('headings.monopoles'),
          text: translate('university.monopoles'),
          formulas: [formulas.gauss],
        },
        {
          heading: translate('headings.torque'),
          text: translate('university.torque'),
          formulas: [formulas.torque],
        },
      ];
  }
}

function getVariables({ model, level, translate }: MagneticContext): ExplainedVariable[] {
  const values = formatValues(model);
  const describeVariable = (key: keyof MagneticStrings['variables'], symbol: string): ExplainedVariable => ({
    symbol,
    color: key === 'fluxDensity' ? 'flux' : 'onSurface',
    name: translate(`variables.${key}.name`),
    meaning: translate(`variables.${key}.meaning`),
    value: values[key],
  });
  const field = describeVariable('fluxDensity', 'B');
  const distance = describeVariable('distance', 'r');
  if (level === 'middleSchool') {
    return [{ ...field, name: translate('middleSchool.fieldName') }, distance];
  }
  return [
    field,
    distance,
    describeVariable('polarAngle', 'θ'),
    describeVariable('moment', 'm'),
    describeVariable('permeability', 'μ_0'),
  ];
}

export function getExplanation(context: MagneticContext): Explanation {
  return {
    title: context.translate('subject'),
    sections: getSections(context),
    variables: getVariables(context),
  };
}

export function describeState({ parameters, model, translate }: MagneticContext): string {
  const { sources, probePosition } = model;
  if (sources.length === 0) {
    return translate('description.empty');
  }
  const sentences = [translate('description.magnets', { count: sources.length })];
  const selectedMagnet = findSelectedSource(model);
  if (selectedMagnet) {
    const position = describePosition(selectedMagnet, translate);
    sentences.push(
      translate('description.selected', { position, angle: joinQuantity(splitAngle(selectedMagnet.angle)) }),
    );
  }
  if (parameters.showsProbe) {
    const { fluxDensity, angle } = computeCompassReading(sources, probePosition);
    const position = describePosition(probePosition, translate);
    sentences.push(
      translate('description.compass', { position, fluxDensity: formatQuantity(fluxDensity, 'T') }),
    );
    if (angle !== undefined) {
      sentences.push(translate('description.needle', { angle: joinQuantity(splitAngle(angle)) }));
    }
  }
  return sentences.join(' ');
}

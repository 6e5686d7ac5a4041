import { describePosition } from '../../drawing/field/fieldActions';
import { formatQuantity, joinQuantity } from '../../i18n/formatQuantity';
import { findSelectedSource } from '../../physics/field/arrangement';
import type { Explanation, ExplanationLevel, ExplanationSection, Question } from '../../types/explanation';
import { createSection, describeVariables, type VariableDefinition } from '../explanationParts';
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

type VariableKey = keyof MagneticStrings['variables'];

const VARIABLES: Record<VariableKey, VariableDefinition<MagneticStrings>> = {
  fluxDensity: { symbol: 'B', color: 'flux', middleSchoolNameKey: 'middleSchool.fieldName' },
  distance: { symbol: 'r', color: 'onSurface' },
  polarAngle: { symbol: 'θ', color: 'onSurface' },
  moment: { symbol: 'm', color: 'onSurface' },
  permeability: { symbol: 'μ_0', color: 'onSurface' },
};

const VARIABLES_BY_LEVEL: Record<ExplanationLevel, readonly VariableKey[]> = {
  middleSchool: ['fluxDensity', 'distance'],
  highSchool: ['fluxDensity', 'distance', 'polarAngle', 'moment', 'permeability'],
  university: ['fluxDensity', 'distance', 'polarAngle', 'moment', 'permeability'],
};

function getSections({ model, level, translate }: MagneticContext): ExplanationSection[] {
  const formulas = createFormulas(model);
  switch (level) {
    case 'middleSchool':
      return [
        { text: translate('middleSchool.principle') },
        createSection(translate, level, 'distance', [formulas.inverseCube]),
        createSection(translate, level, 'earth', [formulas.earthRatio]),
      ];
    case 'highSchool':
      return [
        { text: translate('highSchool.principle'), formulas: [formulas.axis] },
        createSection(translate, level, 'direction', [formulas.nearest]),
        createSection(translate, level, 'superposition', [formulas.vectorSum]),
      ];
    case 'university':
      return [
        { text: translate('university.principle'), formulas: [formulas.dipoleSum, formulas.nearest] },
        createSection(translate, level, 'monopoles', [formulas.gauss]),
        createSection(translate, level, 'torque', [formulas.torque]),
      ];
  }
}

export function getExplanation(context: MagneticContext): Explanation {
  return {
    title: context.translate('subject'),
    sections: getSections(context),
    variables: describeVariables(
      context,
      VARIABLES_BY_LEVEL[context.level],
      VARIABLES,
      formatValues(context.model),
    ),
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

import { describePosition } from '../../drawing/field/fieldActions';
import { findSelectedSource } from '../../physics/field/arrangement';
import type { Explanation, ExplanationLevel, ExplanationSection, Question } from '../../types/explanation';
import { createSection, describeVariables, type VariableDefinition } from '../explanationParts';
import { createFormulas, formatFieldStrength, formatPotential, formatValues } from './formulas';
import type { ElectricStrings } from './strings/en';
import type { ElectricContext } from './types';

export const QUESTIONS: Record<ExplanationLevel, Question> = {
  middleSchool: {
    answerKeys: ['doubles', 'zero', 'unchanged'],
    correctAnswerKey: 'zero',
    exampleKey: 'likeCharges',
  },
  highSchool: {
    answerKeys: ['quarter', 'half', 'eighth'],
    correctAnswerKey: 'quarter',
    exampleKey: 'singleCharge',
  },
  university: {
    answerKeys: ['bothZero', 'fieldZero', 'potentialZero'],
    correctAnswerKey: 'potentialZero',
    exampleKey: 'zeroPotential',
  },
};

type VariableKey = keyof ElectricStrings['variables'];

const VARIABLES: Record<VariableKey, VariableDefinition<ElectricStrings>> = {
  fieldStrength: { symbol: 'E', color: 'positive', middleSchoolNameKey: 'middleSchool.fieldName' },
  potential: { symbol: 'V', color: 'voltage' },
  force: { symbol: 'F', color: 'charge' },
  charge: { symbol: 'q', color: 'onSurface' },
  distance: { symbol: 'r', color: 'onSurface' },
  coulombConstant: { symbol: 'k', color: 'onSurface' },
  netCharge: { symbol: 'Q', color: 'onSurface' },
};

const VARIABLES_BY_LEVEL: Record<ExplanationLevel, readonly VariableKey[]> = {
  middleSchool: ['fieldStrength', 'force', 'charge', 'distance'],
  highSchool: ['fieldStrength', 'potential', 'force', 'charge', 'distance', 'coulombConstant'],
  university: ['fieldStrength', 'potential', 'charge', 'distance', 'netCharge'],
};

function getSections({ model, level, translate }: ElectricContext): ExplanationSection[] {
  const formulas = createFormulas(model);
  switch (level) {
    case 'middleSchool':
      return [
        { text: translate('middleSchool.principle'), formulas: [formulas.forceProduct] },
        createSection(translate, level, 'lines'),
        createSection(translate, level, 'distance', [formulas.inverseSquare]),
      ];
    case 'highSchool':
      return [
        { text: translate('highSchool.principle'), formulas: [formulas.coulomb] },
        createSection(translate, level, 'superposition', [formulas.superposition, formulas.force]),
        createSection(translate, level, 'potential', [formulas.potential]),
      ];
    case 'university':
      return [
        { text: translate('university.principle'), formulas: [formulas.vectorSum] },
        createSection(translate, level, 'gauss', [formulas.gauss]),
        createSection(translate, level, 'potential', [formulas.gradient]),
      ];
  }
}

export function getExplanation(context: ElectricContext): Explanation {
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

export function describeState({ parameters, model, translate }: ElectricContext): string {
  const { sources, probePosition } = model;
  if (sources.length === 0) {
    return translate('description.empty');
  }
  const positiveCount = sources.filter(({ chargeSign }) => chargeSign === 1).length;
  const sentences = [
    translate('description.charges', {
      count: sources.length,
      positiveCount,
      negativeCount: sources.length - positiveCount,
    }),
  ];
  const selectedCharge = findSelectedSource(model);
  if (selectedCharge) {
    const key =
      selectedCharge.chargeSign === 1 ? 'description.positiveSelected' : 'description.negativeSelected';
    sentences.push(translate(key, { position: describePosition(selectedCharge, translate) }));
  }
  if (parameters.showsProbe) {
    sentences.push(
      translate('description.probe', {
        position: describePosition(probePosition, translate),
        fieldStrength: formatFieldStrength(model),
        potential: formatPotential(model),
      }),
    );
  }
  return sentences.join(' ');
}

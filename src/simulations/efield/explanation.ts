import { describePosition } from '../../drawing/field/fieldActions';
import { findSelectedSource } from '../../physics/field/arrangement';
import type {
  ExplainedVariable,
  Explanation,
  ExplanationLevel,
  ExplanationSection,
  Question,
} from '../../types/explanation';
import type { ColorName } from '../../types/palette';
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

function getSections({ model, level, translate }: ElectricContext): ExplanationSection[] {
  const formulas = createFormulas(model);
  switch (level) {
    case 'middleSchool':
      return [
        { text: translate('middleSchool.principle'), formulas: [formulas.push] },
        { heading: translate('headings.lines'), text: translate('middleSchool.lines') },
        {
          heading: translate('headings.distance'),
          text: translate('middleSchool.distance'),
          formulas: [formulas.inverseSquare],
        },
      ];
    case 'highSchool':
      return [
        { text: translate('highSchool.principle'), formulas: [formulas.coulomb] },
        {
          heading: translate('headings.superposition'),
          text: translate('highSchool.superposition'),
          formulas: [formulas.superposition, formulas.force],
        },
        {
          heading: translate('headings.potential'),
          text: translate('highSchool.potential'),
          formulas: [formulas.potential],
        },
      ];
    case 'university':
      return [
        { text: translate('university.principle'), formulas: [formulas.vectorSum] },
        {
          heading: translate('headings.gauss'),
          text: translate('university.gauss'),
          formulas: [formulas.gauss],
        },
        {
          heading: translate('headings.potential'),
          text: translate('university.potential'),
          formulas: [formulas.gradient],
        },
      ];
  }
}

function getVariables({ model, level, translate }: ElectricContext): ExplainedVariable[] {
  const values = formatValues(model);
  const describeVariable = (
    key: keyof ElectricStrings['variables'],
    symbol: string,
    color: ColorName = 'onSurface',
  ): ExplainedVariable => ({
    symbol,
    color,
    name: translate(`variables.${key}.name`),
    meaning: translate(`variables.${key}.meaning`),
    value: values[key],
  });
  const charge = describeVariable('charge', 'q');
  const distance = describeVariable('distance', 'r');
  const force = describeVariable('force', 'F', 'charge');
  const field = describeVariable('fieldStrength', 'E', 'positive');
  const potential = describeVariable('potential', 'V', 'voltage');
  switch (level) {
    case 'middleSchool':
      return [{ ...field, name: translate('middleSchool.fieldName') }, force, charge, distance];
    case 'highSchool':
      return [field, potential, force, charge, distance, describeVariable('coulombConstant', 'k')];
    case 'university':
      return [field, potential, charge, distance, describeVariable('netCharge', 'Q')];
  }
}

export function getExplanation(context: ElectricContext): Explanation {
  return {
    title: context.translate('subject'),
    sections: getSections(context),
    variables: getVariables(context),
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

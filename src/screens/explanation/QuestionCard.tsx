import Check from 'lucide-react-native/icons/check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PrimaryButton } from '../../components/PrimaryButton';
import { SectionHeading } from '../../components/SectionHeading';
import { Touchable } from '../../components/Touchable';
import { useSimulationTranslate, useTranslate } from '../../i18n/localizationContext';
import { useAppStores } from '../../stores/AppStores';
import { CARD_PADDING, CARD_RADIUS, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import type { ExplanationLevel } from '../../types/explanation';
import type { SimulationStoreProps } from '../simulation/simulationContext';
import { Paragraph } from './Paragraph';

const CORRECTNESS_MARKS = {
  correct: { color: 'voltage', Icon: Check },
  incorrect: { color: 'error', Icon: X },
} as const;

interface AnswerButtonProps {
  readonly answerKey: string;
  readonly label: string;
  readonly isChosen: boolean;
  readonly correctness: keyof typeof CORRECTNESS_MARKS | undefined;
  readonly onPress: () => void;
}

function AnswerButton({ answerKey, label, isChosen, correctness, onPress }: AnswerButtonProps): ReactElement {
  const palette = usePalette();
  const mark = correctness && CORRECTNESS_MARKS[correctness];
  const markStyle = mark && { borderColor: palette[mark.color], backgroundColor: `${palette[mark.color]}1A` };
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={label}
      onPress={onPress}
      testID={`answer-${answerKey}`}
      style={[styles.answer, { borderColor: palette.outline }, markStyle]}
    >
      <AppText variant="button" style={styles.answerLabel}>
        {label}
      </AppText>
      {mark && <mark.Icon size={18} color={palette[mark.color]} />}
    </Touchable>
  );
}

interface QuestionCardProps extends SimulationStoreProps {
  readonly onExampleLoaded?: () => void;
}

function LevelQuestion({
  store,
  level,
  onExampleLoaded,
}: QuestionCardProps & { readonly level: ExplanationLevel }): ReactElement {
  const translate = useTranslate();
  const translateSimulation = useSimulationTranslate(store.type);
  const palette = usePalette();
  const [chosenKey, setChosenKey] = useState<string>();
  const { answerKeys, correctAnswerKey, exampleKey } = store.definition.questions[level];
  const getAnswerLabel = (key: string): string => translateSimulation(`questions.${level}.answers.${key}`);
  const getFeedbackText = (key: string): string =>
    key === correctAnswerKey
      ? translate('explanation.correct')
      : translate('explanation.incorrect', { answer: getAnswerLabel(correctAnswerKey) });

  function getCorrectness(key: string): AnswerButtonProps['correctness'] {
    if (chosenKey !== undefined && key === correctAnswerKey) {
      return 'correct';
    }
    return key === chosenKey ? 'incorrect' : undefined;
  }

  function chooseAnswer(key: string): void {
    setChosenKey(key);
    AccessibilityInfo.announceForAccessibility(getFeedbackText(key));
  }

  function openExample(): void {
    store.loadExample(exampleKey);
    onExampleLoaded?.();
  }

  return (
    <View
      testID="question"
      style={[styles.card, { backgroundColor: palette.surface, borderColor: palette.outline }]}
    >
      <SectionHeading title={translate('explanation.question')} color="primary" />
      <Paragraph text={translateSimulation(`questions.${level}.prompt`)} />
      {answerKeys.map((key) => (
        <AnswerButton
          key={key}
          answerKey={key}
          label={getAnswerLabel(key)}
          isChosen={key === chosenKey}
          correctness={getCorrectness(key)}
          onPress={() => chooseAnswer(key)}
        />
      ))}
      {chosenKey !== undefined && (
        <>
          <AppText
            variant="subtitle"
            color={chosenKey === correctAnswerKey ? 'voltage' : 'error'}
            style={styles.feedback}
          >
            {getFeedbackText(chosenKey)}
          </AppText>
          <Paragraph text={translateSimulation(`questions.${level}.reason`)} />
          <PrimaryButton
            icon={FlaskConical}
            label={translate('explanation.openExample', {
              example: translateSimulation(`examples.${exampleKey}.title`),
            })}
            onPress={openExample}
            testID="open-question-example"
          />
        </>
      )}
    </View>
  );
}

/** The "predict, then test" question of the chosen level. */
export const QuestionCard = observer(function QuestionCard(props: QuestionCardProps): ReactElement {
  const level = useAppStores().settings.values.explanationLevel;
  return <LevelQuestion key={level} level={level} {...props} />;
});

const styles = StyleSheet.create({
  card: {
    gap: 8,
    marginTop: 4,
    padding: CARD_PADDING,
    paddingTop: 8,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
  },
  answer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 12,
    borderWidth: 1,
  },
  answerLabel: { flex: 1, fontWeight: '500' },
  feedback: { marginTop: 6 },
});

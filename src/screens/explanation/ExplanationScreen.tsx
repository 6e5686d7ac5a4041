import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useTranslate } from '../../i18n/localizationContext';
import { useAppStores, useOpenSimulation } from '../../stores/AppStores';
import { SHEET_PADDING } from '../../theme/metrics';
import { EXPLANATION_LEVELS } from '../../types/explanation';
import { useAppNavigation } from '../routes';
import { SheetHeader } from '../SheetHeader';
import { useSimulationContextGetter } from '../simulation/simulationContext';
import { ExplanationSectionView } from './ExplanationSectionView';
import { Paragraph } from './Paragraph';
import { QuestionCard } from './QuestionCard';
import { VariableRow } from './VariableRow';

/** Keeps lines short enough to read. */
const MAXIMUM_COLUMN_WIDTH = 600;

export const ExplanationScreen = observer(function ExplanationScreen(): ReactElement {
  const store = useOpenSimulation();
  const { settings } = useAppStores();
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  // On a tablet the sheet is narrower than the screen, which only its layout reveals.
  const [columnWidth, setColumnWidth] = useState(
    Math.min(MAXIMUM_COLUMN_WIDTH, useSafeAreaFrame().width - 2 * SHEET_PADDING),
  );
  // An Android sheet spans the screen, under a navigation bar at its side.
  const sideMargins = { marginLeft: insets.left, marginRight: insets.right };
  const context = useSimulationContextGetter(store, 'formula')();
  const { title, sections, variables } = store.definition.getExplanation(context);

  return (
    <>
      <SheetHeader title={title} style={sideMargins} />
      {/* An Android sheet hands a downward drag to its own ScrollView only with nested scrolling. */}
      <ScrollView
        nestedScrollEnabled
        testID="explanation"
        contentContainerStyle={[
          styles.content,
          sideMargins,
          { paddingBottom: insets.bottom + SHEET_PADDING },
        ]}
      >
        <View
          style={styles.column}
          onLayout={({ nativeEvent }) => setColumnWidth(nativeEvent.layout.width || columnWidth)}
        >
          <SegmentedControl
            label={translate('explanation.level')}
            options={EXPLANATION_LEVELS.map((value) => ({ value, label: translate(`levels.${value}`) }))}
            value={context.level}
            onChange={(explanationLevel) => settings.update({ explanationLevel })}
            testIDPrefix="level"
          />
          {sections.map((section, index) => (
            <ExplanationSectionView key={index} {...section} width={columnWidth} />
          ))}
          <SectionHeading title={translate('explanation.variables')} />
          {variables.map((variable) => (
            <VariableRow key={variable.symbol} {...variable} />
          ))}
          <QuestionCard store={store} onExampleLoaded={navigation.goBack} />
          <SectionHeading title={translate('explanation.misconception')} />
          <View style={styles.misconception}>
            <AppText style={styles.claim}>{context.translate('misconception.claim')}</AppText>
            <Paragraph text={context.translate('misconception.correction')} />
          </View>
          <SectionHeading title={translate('explanation.limitations')} />
          <Paragraph text={context.translate('limitations')} />
        </View>
      </ScrollView>
    </>
  );
});

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingHorizontal: SHEET_PADDING, paddingTop: 4 },
  column: { gap: 12, width: '100%', maxWidth: MAXIMUM_COLUMN_WIDTH },
  misconception: { gap: 4 },
  claim: { fontWeight: '600' },
});

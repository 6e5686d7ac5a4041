import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useIsLargeText, useMinimumFontSize } from '../../components/layoutContexts';
import { PanelCard } from '../../components/PanelCard';
import { ParameterChoice } from '../../components/parameters/ParameterChoice';
import { PANEL_GAP } from '../../theme/metrics';
import { CHOICE_NAMES } from './parameters';
import type { HallProps } from './types';

const LABEL_FONT_SIZE = 14;
/** Multiples of the font size. A control that has less than its width beside its label wraps below it. */
const [LABEL_WIDTH_EMS, CONTROL_WIDTH_EMS] = [4.6, 11];

/** The three switches, each beside its name. */
export function HallChoices({ store, translate }: HallProps): ReactElement {
  const fontSize = Math.max(LABEL_FONT_SIZE, useMinimumFontSize());
  const labelWidth = useIsLargeText() ? '100%' : LABEL_WIDTH_EMS * fontSize;
  return (
    <PanelCard style={styles.card}>
      {CHOICE_NAMES.map((name) => (
        <View key={name} style={styles.row}>
          <AppText variant="label" aria-hidden style={{ width: labelWidth }}>
            {translate(`parameters.${name}.label`)}
          </AppText>
          <View style={[styles.control, { flexBasis: CONTROL_WIDTH_EMS * fontSize }]}>
            <ParameterChoice store={store} name={name} />
          </View>
        </View>
      ))}
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: PANEL_GAP / 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: PANEL_GAP },
  control: { flexGrow: 1 },
});

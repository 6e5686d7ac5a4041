import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormulaSymbol } from '../../components/formula/FormulaSymbol';
import { parseFormula } from '../../components/formula/parseFormula';
import { speakFormula } from '../../components/formula/speakFormula';
import { useTranslate } from '../../i18n/localizationContext';
import { usePalette } from '../../theme/theme';
import type { ExplainedVariable } from '../../types/explanation';

export function VariableRow({ symbol, color, name, meaning, value }: ExplainedVariable): ReactElement {
  const translate = useTranslate();
  const label = `${speakFormula(parseFormula(symbol), translate)}, ${name}, ${meaning}`;
  return (
    <View accessible aria-label={translate('common.labeledValue', { label, value })} style={styles.row}>
      <View style={[styles.symbol, { backgroundColor: usePalette().surfaceVariant }]}>
        <FormulaSymbol source={symbol} color={color} />
      </View>
      <View style={styles.text}>
        <View style={styles.nameAndValue}>
          <AppText variant="subtitle" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="button" style={styles.value}>
            {value}
          </AppText>
        </View>
        <AppText variant="caption" color="onSurfaceVariant">
          {meaning}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  symbol: {
    minWidth: 40,
    minHeight: 40,
    padding: 4,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, gap: 1 },
  nameAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  name: { flexShrink: 1, fontWeight: '500' },
  value: { flexShrink: 1 },
});

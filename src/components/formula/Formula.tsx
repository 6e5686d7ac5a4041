import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../i18n/localizationContext';
import { useFontScale, useMinimumFontSize } from '../layoutContexts';
import { FormulaImage } from './FormulaImage';
import { fitFormula } from './layOutFormula';
import { parseFormula } from './parseFormula';
import { speakFormula } from './speakFormula';

const PREFERRED_FONT_SIZE = 19;
/** Scripts at this size are just above the app's minimum font size. */
const WRAPPING_FONT_SIZE = 15.5;

interface FormulaProps {
  readonly source: string;
  readonly availableWidth: number;
  readonly testID?: string;
}

/** A typeset formula that shrinks or wraps to fit, with a spoken label. */
export const Formula = memo(function Formula({ source, availableWidth, testID }: FormulaProps): ReactElement {
  const translate = useTranslate();
  const fontScale = useFontScale();
  const minimumFontSize = Math.max(WRAPPING_FONT_SIZE * fontScale, useMinimumFontSize());
  const preferredFontSize = (minimumFontSize * PREFERRED_FONT_SIZE) / WRAPPING_FONT_SIZE;
  const nodes = parseFormula(source);
  return (
    <View
      accessible
      role="img"
      aria-label={speakFormula(nodes, translate)}
      testID={testID}
      style={styles.container}
    >
      <FormulaImage {...fitFormula(nodes, { availableWidth, preferredFontSize, minimumFontSize })} />
    </View>
  );
});

const styles = StyleSheet.create({ container: { alignItems: 'center' } });

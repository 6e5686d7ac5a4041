import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useMinimumFontSize } from '../../components/layoutContexts';
import { formatQuantity } from '../../i18n/formatQuantity';
import { countTimeConstants, decrementCursor, incrementCursor, type TimeScale } from './cursor';
import { formatSample, formatSeconds } from './formulas';
import type { CursorProps } from './graphPanes';
import { sampleGraphs } from './trace';
import type { CapacitorProps } from './types';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** In multiples of the font size. It keeps the header from wrapping and unwrapping as the text changes. */
const MINIMUM_WIDTH = 6.5;

function formatCursorTime(seconds: number, timeConstant: number): string {
  const multiple = countTimeConstants(seconds, timeConstant);
  if (multiple === 0 || !Number.isInteger(multiple)) {
    return formatQuantity(seconds, 's');
  }
  return `${multiple === 1 ? '' : multiple}τ = ${formatSeconds(seconds)}`;
}

/** The time that the graphs' values refer to. A screen reader adjusts it to move the cursor by τ. */
export const GraphTime = observer(function GraphTime(
  props: CapacitorProps & CursorProps & TimeScale,
): ReactElement {
  const { store, translate, cursor, timeConstant } = props;
  const state = store.sampledState;
  const seconds = cursor.seconds;
  const isLive = seconds === undefined;
  const time = isLive
    ? formatQuantity(state.model.secondsSinceToggle, 's')
    : formatCursorTime(seconds, timeConstant);

  function moveCursor({ nativeEvent }: AccessibilityActionEvent): void {
    const getNextSeconds = nativeEvent.actionName === 'increment' ? incrementCursor : decrementCursor;
    cursor.moveTo(getNextSeconds(seconds, props));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={translate('graph.cursor')}
      aria-valuetext={
        isLive
          ? translate('graph.cursorOff')
          : translate('graph.cursorValue', { ...formatSample(sampleGraphs(state, seconds)), time })
      }
      accessibilityActions={ACTIONS}
      onAccessibilityAction={moveCursor}
      testID="graph-time"
      style={[styles.container, { minWidth: MINIMUM_WIDTH * useMinimumFontSize() }]}
    >
      <AppText variant="overline" color={isLive ? 'onSurface' : 'primary'}>{`t = ${time}`}</AppText>
    </View>
  );
});

const styles = StyleSheet.create({ container: { flexGrow: 1, alignItems: 'flex-end' } });

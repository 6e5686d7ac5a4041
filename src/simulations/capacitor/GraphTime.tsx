import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Adjustable } from '../../components/Adjustable';
import { AppText } from '../../components/AppText';
import { useMinimumFontSize } from '../../components/layoutContexts';
import { formatQuantity } from '../../i18n/formatQuantity';
import { selectValue } from '../../stores/selectValue';
import { countTimeConstants } from './cursor';
import { formatSample, formatSeconds } from './formulas';
import type { CursorProps } from './graphPanes';
import { computeTimeConstant } from './segment';
import { sampleGraphs } from './trace';
import type { CapacitorProps, CapacitorStoreProps } from './types';

/** In multiples of the font size. It keeps the header from wrapping and unwrapping as the text changes. */
const MINIMUM_WIDTH = 6.5;

function formatCursorTime(seconds: number, timeConstant: number): string {
  const multiple = countTimeConstants(seconds, timeConstant);
  if (multiple === 0 || !Number.isInteger(multiple)) {
    return formatQuantity(seconds, 's');
  }
  return `${multiple === 1 ? '' : multiple}τ = ${formatSeconds(seconds)}`;
}

const LiveTime = observer(function LiveTime({ store }: CapacitorStoreProps): ReactElement {
  const time = formatQuantity(store.textStates.labels.model.secondsSinceToggle, 's');
  return <AppText variant="overline">{`t = ${time}`}</AppText>;
});

/** The time that the graphs' values refer to. A screen reader adjusts it to move the cursor by τ. */
export const GraphTime = observer(function GraphTime(props: CapacitorProps & CursorProps): ReactElement {
  const { store, translate, cursor } = props;
  const { seconds } = cursor;
  const reading = selectValue(() =>
    seconds === undefined
      ? undefined
      : {
          ...formatSample(sampleGraphs(store.textStates.labels, seconds)),
          time: formatCursorTime(seconds, computeTimeConstant(store.parameters)),
        },
  );

  return (
    <Adjustable
      label={translate('graph.cursor')}
      valueText={reading ? translate('graph.cursorValue', reading) : translate('graph.cursorOff')}
      onAdjust={cursor.moveByTimeConstant}
      testID="graph-time"
      style={[styles.container, { minWidth: MINIMUM_WIDTH * useMinimumFontSize() }]}
    >
      {reading ? (
        <AppText variant="overline" color="primary">{`t = ${reading.time}`}</AppText>
      ) : (
        <LiveTime store={store} />
      )}
    </Adjustable>
  );
});

const styles = StyleSheet.create({ container: { flexGrow: 1, alignItems: 'flex-end' } });

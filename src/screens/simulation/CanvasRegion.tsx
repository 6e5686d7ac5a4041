import { observer } from 'mobx-react-lite';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMinimumFontSize } from '../../components/layoutContexts';
import { type Viewport, ViewportContext } from '../../drawing/viewport';
import { useSimulationTranslate } from '../../i18n/localizationContext';
import { selectValue } from '../../stores/selectValue';
import { usePalette } from '../../theme/theme';
import type { Size } from '../../types/geometry';
import type { CanvasAction } from '../../types/simulation';
import { type SimulationStoreProps, useSimulationContextGetter } from './simulationContext';
import { useSimulationClock } from './useSimulationClock';

/** Gives screen readers the canvas's state in words, and actions in place of its gestures. */
const AccessibleCanvas = observer(function AccessibleCanvas(
  props: PropsWithChildren<SimulationStoreProps & Size>,
): ReactElement {
  const { store, width, height, children } = props;
  const getContext = useSimulationContextGetter(store, 'speech');
  const translate = useSimulationTranslate(store.type);
  const getActions = (): readonly CanvasAction[] =>
    store.definition.getCanvasActions?.({ store, translate }) ?? [];
  return (
    <View
      accessible
      role="img"
      aria-label={selectValue(() => store.definition.describeState(getContext()))}
      accessibilityActions={selectValue(() => getActions().map(({ name, label }) => ({ name, label })))}
      onAccessibilityAction={({ nativeEvent }) =>
        getActions()
          .find(({ name }) => name === nativeEvent.actionName)
          ?.perform()
      }
      testID="canvas"
      style={{ width, height }}
    >
      {children}
    </View>
  );
});

interface CanvasRegionProps extends SimulationStoreProps, Size {
  readonly isPresenting: boolean;
}

/** Runs the clock, and centers the simulation's drawing in the region at the largest scale that fits. */
export function CanvasRegion({ store, width, height, isPresenting }: CanvasRegionProps): ReactElement {
  const { Canvas, canvasSize } = store.definition;
  const translate = useSimulationTranslate(store.type);
  const minimumFontSize = useMinimumFontSize();
  useSimulationClock(store);

  const viewport = useMemo((): Viewport => {
    const scale = Math.min(width / canvasSize.width, height / canvasSize.height);
    const visibleSize = { width: width / scale, height: height / scale };
    const origin = {
      x: (canvasSize.width - visibleSize.width) / 2,
      y: (canvasSize.height - visibleSize.height) / 2,
    };
    return {
      scale,
      visibleBounds: { ...origin, ...visibleSize },
      minimumFontSize: minimumFontSize / scale,
      isPresenting,
    };
  }, [width, height, canvasSize, minimumFontSize, isPresenting]);

  return (
    <View style={[styles.region, { width, height, backgroundColor: usePalette().canvas }]}>
      <AccessibleCanvas
        store={store}
        width={canvasSize.width * viewport.scale}
        height={canvasSize.height * viewport.scale}
      >
        <ViewportContext value={viewport}>
          <Canvas store={store} translate={translate} />
        </ViewportContext>
      </AccessibleCanvas>
    </View>
  );
}

const styles = StyleSheet.create({
  region: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', userSelect: 'none' },
});

import { observer } from 'mobx-react-lite';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlacedSource } from '../../physics/field/arrangement';
import { selectValue } from '../../stores/selectValue';
import { usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import { DotGrid } from '../DotGrid';
import { useViewport } from '../viewport';
import { EmptyHint } from './EmptyHint';
import { FieldLayers, type FieldLayersProps } from './FieldLayers';
import { FieldLegend } from './FieldLegend';
import { FieldTouchArea } from './FieldTouchArea';
import type { TouchRules } from './FieldTouchController';
import { SourceSprites, type SourceSymbolProps } from './SourceSprites';
import type { FieldProps } from './types';

/** Where the region extends more canvas units than this past the square, the square is outlined. */
const MAXIMUM_UNMARKED_MARGIN = 40;

interface FieldCanvasProps<Source extends PlacedSource, CanvasSource extends Point>
  extends FieldProps<Source>, FieldLayersProps<Source, CanvasSource> {
  readonly rules: TouchRules<Source>;
  readonly SourceSymbol: ComponentType<SourceSymbolProps<Source>>;
  readonly probe: ReactNode;
  readonly handle?: ReactNode;
  readonly gestureHint: ReactNode;
  readonly contourCaption?: string;
}

/** The field fills the region, but sources stay on the square, which is the same on every device. */
function SquareOutline(): ReactElement | null {
  const { x, y } = useViewport().visibleBounds;
  const borderColor = usePalette().onSurfaceVariant;
  return Math.min(x, y) < -MAXIMUM_UNMARKED_MARGIN ? (
    <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor }]} />
  ) : null;
}

/** The canvas of both field simulations. An empty canvas mounts nothing that observes the clock. */
export const FieldCanvas = observer(function FieldCanvas<
  Source extends PlacedSource,
  CanvasSource extends Point,
>(props: FieldCanvasProps<Source, CanvasSource>): ReactElement {
  const { store, translate, kind, Overlay, rules, SourceSymbol, probe, handle, gestureHint, contourCaption } =
    props;
  const isEmpty = selectValue(() => store.model.sources.length === 0);
  const { showsStrength, showsProbe } = store.parameters;
  return (
    <>
      {(isEmpty || !showsStrength) && <DotGrid />}
      {isEmpty ? (
        <EmptyHint title={translate('field.tapToPlace')}>{gestureHint}</EmptyHint>
      ) : (
        <FieldLayers store={store} kind={kind} Overlay={Overlay} />
      )}
      <SquareOutline />
      {!isEmpty && (showsStrength || contourCaption !== undefined) && (
        <FieldLegend name={kind.name} {...{ translate, showsStrength, contourCaption }} />
      )}
      <SourceSprites key={store.loadCount} store={store} SourceSymbol={SourceSymbol} />
      {!isEmpty && showsProbe && probe}
      {handle}
      <FieldTouchArea store={store} rules={rules} />
    </>
  );
});

const styles = StyleSheet.create({
  outline: { margin: -1, borderWidth: 1, borderStyle: 'dashed', opacity: 0.5, pointerEvents: 'none' },
});

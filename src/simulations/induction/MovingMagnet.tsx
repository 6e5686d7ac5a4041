import { observer } from 'mobx-react-lite';
import type { PropsWithChildren, ReactElement } from 'react';
import { CanvasLayer } from '../../drawing/CanvasLayer';
import { MathLabel } from '../../drawing/labels';
import { Arrow } from '../../drawing/symbols/Arrow';
import { Magnet } from '../../drawing/symbols/Magnet';
import { useViewport } from '../../drawing/viewport';
import { selectValue } from '../../stores/selectValue';
import type { Point } from '../../types/geometry';
import { FIELD_RADIUS } from './fieldLinePaths';
import { FieldLines } from './FieldLines';
import { COIL_CENTER, COIL_RADIUS, MAGNET_SIZE, UNITS_PER_METER } from './geometry';
import { getDrawnPosition, getMeasurement } from './model';
import { OverlayView } from './OverlayView';
import type { InductionProps } from './types';

type StoreProps = Pick<InductionProps, 'store'>;

const MAGNET_BOUNDS = { x: COIL_CENTER.x - 54, y: COIL_CENTER.y - 20, width: 108, height: 40 };
/** Just below the windings, which would hide the arrow. */
const ARROW_Y = COIL_CENTER.y + COIL_RADIUS + 11;
const ARROW_BOUNDS = { x: COIL_CENTER.x - 60, y: ARROW_Y - 12, width: 120, height: 24 };
/** Canvas units of the velocity arrow for each m/s. */
const ARROW_SCALE = 280;
const [MINIMUM_ARROW_LENGTH, MAXIMUM_ARROW_LENGTH] = [12, 72];
const DRAG_CUE_LENGTH = 20;

/** Moves layers that are drawn for a centered magnet. */
const MagnetTransform = observer(function MagnetTransform(
  props: PropsWithChildren<StoreProps & { readonly testID: string }>,
): ReactElement {
  const { store, testID, children } = props;
  const translateX = selectValue(() => getDrawnPosition(store.model)) * UNITS_PER_METER * useViewport().scale;
  return (
    <OverlayView testID={testID} style={{ transform: [{ translateX }] }}>
      {children}
    </OverlayView>
  );
});

/** The velocity, or for a still magnet a cue that it moves both ways. It follows the 10 Hz sample. */
const MotionArrow = observer(function MotionArrow({ store }: StoreProps): ReactElement {
  const signedLength = selectValue(() => {
    const { velocity } = getMeasurement(store.textStates.labels.model);
    const length = Math.min(MINIMUM_ARROW_LENGTH + ARROW_SCALE * Math.abs(velocity), MAXIMUM_ARROW_LENGTH);
    return Math.sign(velocity) * Math.round(length);
  });
  const getPoint = (offset: number): Point => ({ x: COIL_CENTER.x + offset, y: ARROW_Y });
  if (signedLength === 0) {
    return (
      <>
        <Arrow start={getPoint(0)} end={getPoint(-DRAG_CUE_LENGTH)} color="onSurfaceVariant" width={1.5} />
        <Arrow start={getPoint(0)} end={getPoint(DRAG_CUE_LENGTH)} color="onSurfaceVariant" width={1.5} />
      </>
    );
  }
  return (
    <>
      <Arrow start={getPoint(-signedLength / 2)} end={getPoint(signedLength / 2)} color="onSurface" />
      <MathLabel {...getPoint(-signedLength / 2 - 11 * Math.sign(signedLength))} source="v" />
    </>
  );
});

export const MovingField = observer(function MovingField({ store }: StoreProps): ReactElement | null {
  const { visibleBounds } = useViewport();
  const leadingPole = selectValue(() => store.parameters.leadingPole);
  if (!selectValue(() => store.parameters.showsFieldLines)) {
    return null;
  }
  const bounds = { ...visibleBounds, x: COIL_CENTER.x - FIELD_RADIUS, width: 2 * FIELD_RADIUS };
  return (
    <MagnetTransform store={store} testID="field-lines">
      <CanvasLayer bounds={bounds} maximumPixelRatio={2}>
        <FieldLines {...COIL_CENTER} leadingPole={leadingPole} />
      </CanvasLayer>
    </MagnetTransform>
  );
});

export const MovingMagnet = observer(function MovingMagnet({ store }: StoreProps): ReactElement {
  const angle = selectValue(() => (store.parameters.leadingPole === 'north' ? 0 : Math.PI));
  return (
    <MagnetTransform store={store} testID="magnet">
      <CanvasLayer bounds={MAGNET_BOUNDS}>
        <Magnet {...COIL_CENTER} {...MAGNET_SIZE} angle={angle} />
      </CanvasLayer>
      <CanvasLayer bounds={ARROW_BOUNDS} testID="motion-arrow">
        <MotionArrow store={store} />
      </CanvasLayer>
    </MagnetTransform>
  );
});

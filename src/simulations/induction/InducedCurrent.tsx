import { observer } from 'mobx-react-lite';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { CanvasLayer } from '../../drawing/CanvasLayer';
import { MathLabel } from '../../drawing/labels';
import { createCenteredArrowheadPath } from '../../drawing/paths';
import { type CoilGeometry, getCoilPoint } from '../../drawing/symbols/Coil';
import { computeLogarithmicFraction, createIndices } from '../../physics/scalars';
import { measureAngle } from '../../physics/vectors';
import { selectValue } from '../../stores/selectValue';
import { usePalette } from '../../theme/theme';
import { COIL_CENTER, COIL_LENGTH, COIL_RADIUS, METER_BOUNDS } from './geometry';
import { InducedPoles } from './InducedPoles';
import { getEmf } from './model';
import { OverlayView } from './OverlayView';
import type { InductionProps } from './types';

/** The sign of the current. */
type Direction = 1 | -1;

const BOUNDS = { x: 90, y: 116, width: 220, height: 172 };
const MAXIMUM_ARROW_COUNT = 5;
const ARROW_LENGTH = 13;
/** Where the arrows are on a loop's near half, which spans 0 to 0.5: above the magnet. */
const ARROW_PHASE = 0.135;
const TANGENT_PHASE_STEP = 0.001;
const LEAD_ARROW_Y = (METER_BOUNDS.y + METER_BOUNDS.height + COIL_CENTER.y - COIL_RADIUS) / 2 + 2;
/** The range of EMF, in volts, over which the marks go from invisible to opaque. */
const [TRANSPARENT_EMF, OPAQUE_EMF] = [1e-4, 0.03];

/** A positive current runs along the wire from the coil's first loop to its last. */
function createWindingArrows(coil: CoilGeometry, direction: Direction): string {
  const stride = Math.ceil(coil.loopCount / MAXIMUM_ARROW_COUNT);
  const firstIndex = Math.floor(((coil.loopCount - 1) % stride) / 2);
  return createIndices(coil.loopCount)
    .filter((loopIndex) => loopIndex % stride === firstIndex)
    .map((loopIndex) => {
      const center = getCoilPoint(coil, loopIndex + ARROW_PHASE);
      const nextPoint = getCoilPoint(coil, loopIndex + ARROW_PHASE + direction * TANGENT_PHASE_STEP);
      return createCenteredArrowheadPath(center, measureAngle(center, nextPoint), ARROW_LENGTH);
    })
    .join('');
}

/** A positive current comes down the left lead and goes up the right one. */
function createLeadArrows(direction: Direction): string {
  const leftLeadAngle = (direction * Math.PI) / 2;
  return (
    createCenteredArrowheadPath(
      { x: COIL_CENTER.x - COIL_LENGTH / 2, y: LEAD_ARROW_Y },
      leftLeadAngle,
      ARROW_LENGTH,
    ) +
    createCenteredArrowheadPath(
      { x: COIL_CENTER.x + COIL_LENGTH / 2, y: LEAD_ARROW_Y },
      -leftLeadAngle,
      ARROW_LENGTH,
    )
  );
}

function CurrentArrows({ path, testID }: { readonly path: string; readonly testID: string }): ReactElement {
  const { current, glow, canvas } = usePalette();
  return (
    <>
      <Path d={path} fill={canvas} stroke={canvas} strokeWidth={3.5} strokeLinejoin="round" />
      <Path d={path} fill={glow} stroke={current} strokeLinejoin="round" testID={testID} />
    </>
  );
}

interface DirectionProps extends InductionProps {
  readonly direction: Direction;
}

/** Shows its children only while the current has `direction`, and more faintly for a weak current. */
const DirectionFade = observer(function DirectionFade(
  props: PropsWithChildren<Omit<DirectionProps, 'translate'>>,
): ReactElement {
  const { store, direction, children } = props;
  const opacity = selectValue(() =>
    computeLogarithmicFraction(direction * getEmf(store), TRANSPARENT_EMF, OPAQUE_EMF),
  );
  return (
    <OverlayView testID={direction === 1 ? 'positive-current' : 'negative-current'} style={{ opacity }}>
      {children}
    </OverlayView>
  );
});

/** The current's arrows and the induced poles for one direction. They are drawn once and faded as a `View`. */
export const InducedCurrent = memo(function InducedCurrent(
  props: DirectionProps & { readonly coil: CoilGeometry },
): ReactElement {
  const { store, translate, direction, coil } = props;
  return (
    <DirectionFade store={store} direction={direction}>
      <CanvasLayer bounds={BOUNDS}>
        <CurrentArrows path={createWindingArrows(coil, direction)} testID="winding-arrows" />
        <CurrentArrows path={createLeadArrows(direction)} testID="lead-arrows" />
        <MathLabel x={COIL_CENTER.x + COIL_LENGTH / 2 + 20} y={LEAD_ARROW_Y} source="I" color="current" />
        <InducedPoles direction={direction} label={translate('canvas.induced')} />
      </CanvasLayer>
    </DirectionFade>
  );
});

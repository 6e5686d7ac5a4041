import { observer } from 'mobx-react-lite';
import { memo, type ReactElement, useId } from 'react';
import { Defs, Ellipse, G, RadialGradient, Stop } from 'react-native-svg';
import { CanvasLayer } from '../../drawing/CanvasLayer';
import { MathLabel } from '../../drawing/labels';
import { Arrow } from '../../drawing/symbols/Arrow';
import { Charge } from '../../drawing/symbols/Charge';
import { interpolateLinearly } from '../../physics/scalars';
import { offsetPoint } from '../../physics/vectors';
import { selectValue } from '../../stores/selectValue';
import { usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import type { ColorName } from '../../types/palette';
import { computeFieldLevel, computeSpeedLevel } from './displayScales';
import { CENTER } from './geometry';
import { computeSigns } from './model';
import { selectBuildUp } from './selectBuildUp';
import type { HallProps } from './types';

const CARRIER_RADIUS = 11;
/** Arrow lengths, measured from the carrier's rim. */
const [MINIMUM_ARROW_LENGTH, MAXIMUM_ARROW_LENGTH] = [18, 44];
const FORCE_LABEL_OFFSET = { x: 10, y: 29 };
const BACKDROP_RADIUS = { x: 76, y: 54 };
const BOUNDS = { x: CENTER.x - 80, y: CENTER.y - 58, width: 160, height: 116 };

interface VectorProps {
  /** A unit vector on the screen. */
  readonly direction: Point;
  readonly length: number;
  readonly color: ColorName;
  readonly testID: string;
}

/** Returns whole units, so that most slider steps leave the diagram unchanged. */
function computeArrowLength(level: number): number {
  return Math.round(interpolateLinearly(MINIMUM_ARROW_LENGTH, MAXIMUM_ARROW_LENGTH, level));
}

function Vector({ direction, length, color, testID }: VectorProps): ReactElement {
  const start = offsetPoint(CENTER, direction, CARRIER_RADIUS);
  return (
    <G testID={testID}>
      <Arrow start={start} end={offsetPoint(start, direction, length)} color={color} width={2.6} />
    </G>
  );
}

/** Fades out the carriers that pass behind the diagram, so that its labels stay legible. */
const Backdrop = memo(function Backdrop(): ReactElement {
  const { surfaceVariant } = usePalette();
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0.7} stopColor={surfaceVariant} stopOpacity={0.86} />
          <Stop offset={1} stopColor={surfaceVariant} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse
        cx={CENTER.x}
        cy={CENTER.y}
        rx={BACKDROP_RADIUS.x}
        ry={BACKDROP_RADIUS.y}
        fill={`url(#${id})`}
      />
    </>
  );
});

const ElectricForce = observer(function ElectricForce({
  store,
  direction,
  steadyLength,
}: Pick<HallProps, 'store'> & { readonly direction: Point; readonly steadyLength: number }): ReactElement {
  return (
    <Vector
      direction={direction}
      length={steadyLength * selectBuildUp(store)}
      color="positive"
      testID="electric-force"
    />
  );
});

/** One enlarged carrier, held in place, with its velocity and the two forces across the slab. */
export const ForceDiagram = observer(function ForceDiagram({
  store,
}: Pick<HallProps, 'store'>): ReactElement {
  const signs = selectValue(() => computeSigns(store.parameters));
  const velocityLength = selectValue(() => computeArrowLength(computeSpeedLevel(store.parameters)));
  const forceLength = selectValue(() => computeArrowLength(computeFieldLevel(store.parameters)));
  const velocityDirection = { x: signs.driftVelocity, y: 0 };
  const magneticDirection = { x: 0, y: -signs.magneticForce };
  const electricDirection = { x: 0, y: signs.magneticForce };
  // The force labels are on the side that the velocity's arrow and label leave free.
  const labelOrigin = offsetPoint(CENTER, velocityDirection, -FORCE_LABEL_OFFSET.x);
  const anchor = signs.driftVelocity === 1 ? 'end' : 'start';
  return (
    <CanvasLayer bounds={BOUNDS}>
      <Backdrop />
      <Vector direction={velocityDirection} length={velocityLength} color="onSurface" testID="velocity" />
      <Vector direction={magneticDirection} length={forceLength} color="charge" testID="magnetic-force" />
      <ElectricForce store={store} direction={electricDirection} steadyLength={forceLength} />
      <Charge {...CENTER} sign={signs.carrierCharge} radius={CARRIER_RADIUS} />
      <MathLabel
        {...offsetPoint(CENTER, velocityDirection, CARRIER_RADIUS + velocityLength + 11)}
        source="v"
      />
      <MathLabel
        {...offsetPoint(labelOrigin, magneticDirection, FORCE_LABEL_OFFSET.y)}
        source="qvB"
        color="charge"
        anchor={anchor}
      />
      <MathLabel
        {...offsetPoint(labelOrigin, electricDirection, FORCE_LABEL_OFFSET.y)}
        source="qE"
        color="positive"
        anchor={anchor}
      />
    </CanvasLayer>
  );
});

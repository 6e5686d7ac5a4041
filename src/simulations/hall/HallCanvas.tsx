import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { CanvasLayer } from '../../drawing/CanvasLayer';
import { DotGrid } from '../../drawing/DotGrid';
import { Wire } from '../../drawing/symbols/Wire';
import { useViewport } from '../../drawing/viewport';
import { createWireRoute } from '../../drawing/wireRoute';
import { interpolateLinearly } from '../../physics/scalars';
import { selectValue } from '../../stores/selectValue';
import { Annotations, ThicknessDimension } from './Annotations';
import { getDrawnModel, traceCarriers } from './carrierMotion';
import { Carriers } from './Carriers';
import { computeFieldLevel, computeThicknessLevel } from './displayScales';
import { EdgeCharges } from './EdgeCharges';
import { FieldSymbols } from './FieldSymbols';
import { ForceDiagram } from './ForceDiagram';
import {
  CENTER,
  computeDepth,
  DEPTH_DIRECTION,
  FACE,
  LEFT,
  projectTrackPoint,
  RIGHT,
  TRAIL_LENGTH,
} from './geometry';
import { computeSigns } from './model';
import { PARAMETERS } from './parameters';
import { selectBuildUp } from './selectBuildUp';
import { ElectrodeFronts, Slab } from './Slab';
import type { HallProps } from './types';
import { Voltmeter, VoltmeterReading } from './Voltmeter';

const CARRIER_RADIUS = 6;
/** Ends under the electrodes, which hide the line at which the layer clips the carriers. */
const CARRIER_BOUNDS = { x: LEFT + 2, y: FACE.y + 16, width: FACE.width - 7, height: FACE.height - 32 };
const [MINIMUM_SIGN_COUNT, MAXIMUM_SIGN_COUNT] = [3, 20];
/** The middle of the face is left to the force diagram. */
const FIELD_SYMBOL_CENTERS = [-116, -76, 76, 116].flatMap((x) =>
  [-28, 28].map((y) => ({ x: CENTER.x + x, y: CENTER.y + y })),
);
const [MINIMUM_FIELD_RADIUS, MAXIMUM_FIELD_RADIUS] = [5.5, 11];

/** The slab and the wires that carry its current. */
const Sample = observer(function Sample({ store }: HallProps): ReactElement {
  const depth = selectValue(() => computeDepth(computeThicknessLevel(store.parameters)));
  const { x, width } = useViewport().visibleBounds;
  const { y } = CENTER;
  const rightJoint = { x: RIGHT + (DEPTH_DIRECTION.x * depth) / 2, y };
  return (
    <>
      <Wire
        route={createWireRoute([
          { x, y },
          { x: CENTER.x, y },
        ])}
        width={4.5}
      />
      <Slab depth={depth} />
      <Wire route={createWireRoute([rightJoint, { x: x + width, y }])} width={4.5} />
      <ThicknessDimension depth={depth} />
    </>
  );
});

const MagneticField = observer(function MagneticField({ store }: HallProps): ReactElement {
  const fieldSign = selectValue(() => store.parameters.fieldSign);
  const level = selectValue(() => store.parameters.fluxDensity / PARAMETERS.fluxDensity.maximum);
  return (
    <FieldSymbols
      centers={FIELD_SYMBOL_CENTERS}
      fieldSign={fieldSign}
      radius={interpolateLinearly(MINIMUM_FIELD_RADIUS, MAXIMUM_FIELD_RADIUS, level)}
      opacity={interpolateLinearly(0.6, 0.85, level)}
    />
  );
});

const BuildUp = observer(function BuildUp({ store }: HallProps): ReactElement {
  const lowerEdgeSign = selectValue(() => computeSigns(store.parameters).lowerEdgeCharge);
  const signCount = selectValue(() =>
    Math.round(
      interpolateLinearly(MINIMUM_SIGN_COUNT, MAXIMUM_SIGN_COUNT, computeFieldLevel(store.parameters)),
    ),
  );
  return <EdgeCharges lowerEdgeSign={lowerEdgeSign} signCount={signCount} buildUp={selectBuildUp(store)} />;
});

const MovingCarriers = observer(function MovingCarriers({ store }: HallProps): ReactElement {
  const { parameters } = store;
  const paths = traceCarriers(getDrawnModel(store), parameters, TRAIL_LENGTH).map((path) =>
    path.map(projectTrackPoint),
  );
  return <Carriers paths={paths} sign={computeSigns(parameters).carrierCharge} radius={CARRIER_RADIUS} />;
});

export function HallCanvas(props: HallProps): ReactElement {
  return (
    <>
      <DotGrid />
      <CanvasLayer>
        <Sample {...props} />
        <MagneticField {...props} />
      </CanvasLayer>
      <CanvasLayer bounds={FACE}>
        <BuildUp {...props} />
      </CanvasLayer>
      <CanvasLayer bounds={CARRIER_BOUNDS} maximumPixelRatio={2}>
        <MovingCarriers {...props} />
      </CanvasLayer>
      <ForceDiagram store={props.store} />
      <CanvasLayer>
        <ElectrodeFronts />
        <Voltmeter />
        <Annotations {...props} />
      </CanvasLayer>
      <VoltmeterReading store={props.store} />
    </>
  );
}

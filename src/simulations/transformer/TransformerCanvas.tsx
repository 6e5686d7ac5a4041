import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { CanvasLayer } from '../../drawing/CanvasLayer';
import { DotGrid } from '../../drawing/DotGrid';
import { createSignPath } from '../../drawing/paths';
import { Coil } from '../../drawing/symbols/Coil';
import { Lamp } from '../../drawing/symbols/Lamp';
import { Wire } from '../../drawing/symbols/Wire';
import { WireParticles } from '../../drawing/WireParticles';
import { usePalette } from '../../theme/theme';
import type { Rectangle } from '../../types/geometry';
import { Annotations } from './Annotations';
import {
  type AnimationState,
  computeFluxLineCount,
  computeFluxLineOpacity,
  computeFluxScale,
  computeLampBrightness,
  computeParticleMotion,
} from './displayScales';
import {
  CANVAS_SIZE,
  CIRCUIT_CENTER_Y,
  CIRCUIT_HALF_HEIGHT,
  CORE,
  createWindingGeometry,
  getDeviceCenter,
  type WindingGeometry,
} from './geometry';
import {
  createArrowheadsPath,
  createCurvedArrowPath,
  getCurrentArrowhead,
  getFieldArrowPoints,
  getFluxArrowheads,
  getPolaritySigns,
} from './indicators';
import { WINDING_NAMES, type WindingName } from './model';
import { AlternatingSource, FluxArrowheads, FluxLines, IronCore } from './symbols';
import type { TransformerProps } from './types';

type StoreProps = Pick<TransformerProps, 'store'>;
type WindingProps = StoreProps & { readonly windingName: WindingName };

/** Room around the wires for the particles' glow and the coils' bulge. */
const CIRCUIT_MARGIN = 9;
const CIRCUIT_BOUNDS: Rectangle = {
  x: 0,
  y: CIRCUIT_CENTER_Y - CIRCUIT_HALF_HEIGHT - CIRCUIT_MARGIN,
  width: CANVAS_SIZE.width + CIRCUIT_MARGIN,
  height: 2 * (CIRCUIT_HALF_HEIGHT + CIRCUIT_MARGIN),
};
const POLARITY_ARM_LENGTH = 4.5;

function getAnimationState({ parameters, model, speed, isPaused }: StoreProps['store']): AnimationState {
  return { parameters, phase: model.phase, speed, isPaused };
}

const latestWindings: Partial<Record<WindingName, { turnCount: number; geometry: WindingGeometry }>> = {};

/** Four layers draw each winding, so the geometry of its latest turn count is kept. */
function getWindingGeometry(store: StoreProps['store'], windingName: WindingName): WindingGeometry {
  const turnCount = store.parameters[`${windingName}TurnCount`];
  let winding = latestWindings[windingName];
  if (winding?.turnCount !== turnCount) {
    winding = { turnCount, geometry: createWindingGeometry(windingName, turnCount) };
    latestWindings[windingName] = winding;
  }
  return winding.geometry;
}

/** Renders the calling `observer` only when the winding's turn count changes. */
function selectWindingGeometry(store: StoreProps['store'], windingName: WindingName): WindingGeometry {
  return computed(() => getWindingGeometry(store, windingName)).get();
}

const FarWinding = observer(function FarWinding({ store, windingName }: WindingProps): ReactElement {
  const { coil, wireWidth } = selectWindingGeometry(store, windingName);
  return <Coil {...coil} wireWidth={wireWidth} half="far" />;
});

const NearWinding = observer(function NearWinding({ store, windingName }: WindingProps): ReactElement {
  const { coil, wireWidth, route } = selectWindingGeometry(store, windingName);
  return (
    <>
      <Wire route={route} width={3} />
      <Coil {...coil} wireWidth={wireWidth} half="near" />
    </>
  );
});

const Flux = observer(function Flux({ store }: StoreProps): ReactElement {
  const state = getAnimationState(store);
  return (
    <>
      <FluxLines lineCount={computeFluxLineCount(state.parameters)} opacity={computeFluxLineOpacity(state)} />
      <FluxArrowheads arrowheads={getFluxArrowheads(computeFluxScale(state.parameters), state.phase)} />
    </>
  );
});

const Particles = observer(function Particles({ store, windingName }: WindingProps): ReactElement {
  const { route } = getWindingGeometry(store, windingName);
  return <WireParticles routes={[route]} {...computeParticleMotion(windingName, getAnimationState(store))} />;
});

const Load = observer(function Load({ store }: StoreProps): ReactElement {
  return (
    <Lamp {...getDeviceCenter('secondary')} brightness={computeLampBrightness(getAnimationState(store))} />
  );
});

/** Each kind of indicator is one path for both windings. */
const Indicators = observer(function Indicators({ store }: StoreProps): ReactElement {
  const palette = usePalette();
  const state = getAnimationState(store);
  const windings = {
    primary: getWindingGeometry(store, 'primary'),
    secondary: getWindingGeometry(store, 'secondary'),
  };
  const currentArrowheads = WINDING_NAMES.map((name) =>
    getCurrentArrowhead(name, windings[name].coil, state.phase),
  );
  const fieldArrows = WINDING_NAMES.map((name) => createCurvedArrowPath(getFieldArrowPoints(name, state)));
  const signs = WINDING_NAMES.flatMap((name) => getPolaritySigns(name, state.phase)).map(({ center, sign }) =>
    createSignPath(center, sign, POLARITY_ARM_LENGTH),
  );
  const lineProps = {
    fill: 'none',
    strokeWidth: 2,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <>
      <Path
        d={createArrowheadsPath(currentArrowheads)}
        fill={palette.current}
        stroke={palette.canvas}
        strokeWidth={1.2}
        strokeLinejoin="round"
      />
      <Path d={fieldArrows.join('')} stroke={palette.flux} {...lineProps} />
      <Path d={signs.join('')} stroke={palette.voltage} {...lineProps} />
    </>
  );
});

export function TransformerCanvas(props: TransformerProps): ReactElement {
  const { store } = props;
  return (
    <>
      <DotGrid />
      <CanvasLayer>
        <FarWinding store={store} windingName="primary" />
        <FarWinding store={store} windingName="secondary" />
        <IronCore />
      </CanvasLayer>
      <CanvasLayer bounds={CORE}>
        <Flux store={store} />
      </CanvasLayer>
      <CanvasLayer>
        <NearWinding store={store} windingName="primary" />
        <NearWinding store={store} windingName="secondary" />
        <Annotations {...props} />
      </CanvasLayer>
      <CanvasLayer bounds={CIRCUIT_BOUNDS} maximumPixelRatio={1.5}>
        <Particles store={store} windingName="primary" />
        <Particles store={store} windingName="secondary" />
      </CanvasLayer>
      <CanvasLayer bounds={CIRCUIT_BOUNDS}>
        <AlternatingSource />
        <Load store={store} />
        <Indicators store={store} />
      </CanvasLayer>
    </>
  );
}

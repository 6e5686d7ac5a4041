import { observer } from 'mobx-react-lite';
import type { ComponentType, ReactElement } from 'react';
import type { PlacedSource } from '../../physics/field/arrangement';
import type { Point } from '../../types/geometry';
import { CanvasLayer } from '../CanvasLayer';
import { FieldLines, FieldParticles, HeatMap } from './fieldMarks';
import { PATH_SCALE } from './fieldPaths';
import type { FieldScene } from './FieldRenderer';
import { createParticlePath } from './particlePath';
import type { FieldController, FieldKind, FieldName } from './types';
import { useFieldScene } from './useFieldScene';

export interface OverlayProps<CanvasSource> {
  readonly scene: FieldScene<CanvasSource>;
}

interface LeafProps<CanvasSource> {
  readonly name: FieldName;
  readonly sceneStore: OverlayProps<CanvasSource>;
}

const LiveHeatMap = observer(function LiveHeatMap({ name, sceneStore }: LeafProps<unknown>): ReactElement {
  return <HeatMap name={name} scene={sceneStore.scene} />;
});

const LiveLines = observer(function LiveLines({ name, sceneStore }: LeafProps<unknown>): ReactElement {
  return <FieldLines name={name} scene={sceneStore.scene} />;
});

const LiveOverlay = observer(function LiveOverlay<CanvasSource>({
  sceneStore,
  Overlay,
}: Pick<LeafProps<CanvasSource>, 'sceneStore'> & {
  readonly Overlay: ComponentType<OverlayProps<CanvasSource>>;
}): ReactElement {
  return <Overlay scene={sceneStore.scene} />;
});

/** The only component that renders in a steady frame. */
const LiveParticles = observer(function LiveParticles({
  name,
  sceneStore,
  store,
}: LeafProps<unknown> & {
  readonly store: Pick<FieldController<PlacedSource>, 'elapsedSeconds' | 'particleBudget'>;
}): ReactElement {
  const path = createParticlePath(sceneStore.scene.lines, store.elapsedSeconds, store.particleBudget);
  return <FieldParticles name={name} path={path} />;
});

export interface FieldLayersProps<Source extends PlacedSource, CanvasSource extends Point> {
  readonly store: FieldController<Source>;
  readonly kind: FieldKind<Source, CanvasSource>;
  /** SVG elements between the heat map and the lines, in units of 1/`PATH_SCALE` px. */
  readonly Overlay?: ComponentType<OverlayProps<CanvasSource>>;
}

/** The field itself: heat map, overlay, lines and particles. */
export const FieldLayers = observer(function FieldLayers<
  Source extends PlacedSource,
  CanvasSource extends Point,
>({ store, kind, Overlay }: FieldLayersProps<Source, CanvasSource>): ReactElement {
  const leafProps = { name: kind.name, sceneStore: useFieldScene(store, kind) };
  const { showsStrength, showsLines } = store.parameters;
  return (
    <>
      {showsStrength && (
        <CanvasLayer coordinateScale={PATH_SCALE} maximumPixelRatio={1} testID="heat-map">
          <LiveHeatMap {...leafProps} />
        </CanvasLayer>
      )}
      <CanvasLayer coordinateScale={PATH_SCALE}>
        {Overlay && <LiveOverlay sceneStore={leafProps.sceneStore} Overlay={Overlay} />}
        {showsLines && <LiveLines {...leafProps} />}
      </CanvasLayer>
      {showsLines && (
        <CanvasLayer coordinateScale={PATH_SCALE} maximumPixelRatio={1.5}>
          <LiveParticles {...leafProps} store={store} />
        </CanvasLayer>
      )}
    </>
  );
});

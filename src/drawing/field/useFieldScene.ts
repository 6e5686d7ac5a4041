import { autorun, reaction, untracked } from 'mobx';
import { useEffect, useMemo } from 'react';
import type { PlacedSource } from '../../physics/field/arrangement';
import type { Point } from '../../types/geometry';
import { useViewport } from '../viewport';
import { FieldSceneStore } from './FieldSceneStore';
import type { FieldController, FieldKind } from './types';

/** Returns a store whose scene follows the model, and fills the whole canvas region. */
export function useFieldScene<Source extends PlacedSource, CanvasSource extends Point>(
  store: FieldController<Source>,
  kind: FieldKind<Source, CanvasSource>,
): FieldSceneStore<Source, CanvasSource> {
  const { visibleBounds } = useViewport();
  const sceneStore = useMemo(
    () => untracked(() => new FieldSceneStore(kind, visibleBounds, store.model.sources)),
    [kind, visibleBounds, store],
  );
  useEffect(
    () => autorun(() => store.isGestureActive || sceneStore.renderFinalScene(store.model.sources)),
    [sceneStore, store],
  );
  // Rendering in the clock's frame puts the field, the dragged source and the particles in one React commit.
  useEffect(
    () =>
      reaction(
        () => store.frameCount,
        () => store.isGestureActive && sceneStore.renderDragFrame(store.model.sources),
      ),
    [sceneStore, store],
  );
  return sceneStore;
}

import { autorun, untracked } from 'mobx';
import { useEffect, useMemo } from 'react';
import type { PlacedSource } from '../../physics/field/arrangement';
import { useAppStores } from '../../stores/AppStores';
import type { Point } from '../../types/geometry';
import { useViewport } from '../viewport';
import { FieldSceneStore } from './FieldSceneStore';
import type { FieldController, FieldKind } from './types';

/** Returns a store whose scene follows the model, and fills the whole canvas region. */
export function useFieldScene<Source extends PlacedSource, CanvasSource extends Point>(
  store: FieldController<Source>,
  kind: FieldKind<Source, CanvasSource>,
): FieldSceneStore<Source, CanvasSource> {
  const { frameScheduler } = useAppStores().services;
  const { visibleBounds } = useViewport();
  const sceneStore = useMemo(
    () =>
      new FieldSceneStore(
        kind,
        visibleBounds,
        frameScheduler,
        untracked(() => store.model.sources),
      ),
    [kind, visibleBounds, frameScheduler, store],
  );
  useEffect(() => {
    const dispose = autorun(() => sceneStore.update(store.model.sources, store.isGestureActive));
    return () => {
      dispose();
      sceneStore.cancelDragFrame();
    };
  }, [sceneStore, store]);
  return sceneStore;
}

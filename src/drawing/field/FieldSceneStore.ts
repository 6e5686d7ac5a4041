import { action, compareShallow, makeObservable, observableRef } from 'mobx';
import type { PlacedSource } from '../../physics/field/arrangement';
import type { Point, Rectangle } from '../../types/geometry';
import { FieldRenderer, type FieldScene } from './FieldRenderer';
import type { FieldKind } from './types';

interface DragRendering<Source, CanvasSource extends Point> {
  readonly stationarySources: readonly Source[];
  readonly renderer: FieldRenderer<CanvasSource>;
}

/** Holds the picture of the field: at coarse quality during a drag, and otherwise at final quality. */
export class FieldSceneStore<Source extends PlacedSource, CanvasSource extends Point> {
  scene: FieldScene<CanvasSource>;
  private drag: DragRendering<Source, CanvasSource> | undefined;

  /** `sources` are always those of the scene that was started last. */
  constructor(
    private readonly kind: FieldKind<Source, CanvasSource>,
    private readonly bounds: Rectangle,
    private sources: readonly Source[],
  ) {
    this.scene = this.createFinalScene();
    makeObservable(this, { scene: observableRef, renderFinalScene: action, renderDragFrame: action });
  }

  renderFinalScene(sources: readonly Source[]): void {
    if (sources !== this.sources || this.drag) {
      this.sources = sources;
      this.drag = undefined;
      this.scene = this.createFinalScene();
    }
  }

  /** Does one frame's work: continues an unfinished scene, or else starts one if `sources` changed. */
  renderDragFrame(sources: readonly Source[]): void {
    if (this.drag?.renderer.isSceneUnfinished) {
      this.scene = this.drag.renderer.continueScene() ?? this.scene;
    } else if (sources !== this.sources) {
      const { stationarySources, renderer } = this.prepareDrag(sources);
      const movingSources = sources.filter((source) => !stationarySources.includes(source));
      this.sources = sources;
      this.scene = renderer.startScene(movingSources.map(this.kind.projectSource)) ?? this.scene;
    }
  }

  private createFinalScene(): FieldScene<CanvasSource> {
    const { law, projectSource } = this.kind;
    return new FieldRenderer(law, this.bounds, 'final').renderScene(this.sources.map(projectSource));
  }

  private prepareDrag(sources: readonly Source[]): DragRendering<Source, CanvasSource> {
    const stationarySources = sources.filter((source) => this.sources.includes(source));
    if (!this.drag || !compareShallow(stationarySources, this.drag.stationarySources)) {
      const { law, projectSource } = this.kind;
      const renderer = new FieldRenderer(law, this.bounds, 'coarse', stationarySources.map(projectSource));
      this.drag = { stationarySources, renderer };
    }
    return this.drag;
  }
}

import { action, compareShallow, makeObservable, observableRef } from 'mobx';
import type { PlacedSource } from '../../physics/field/arrangement';
import type { Point, Rectangle } from '../../types/geometry';
import type { FrameScheduler } from '../../types/services';
import { FieldRenderer, type FieldScene } from './FieldRenderer';
import type { FieldKind } from './types';

interface DragRendering<Source, CanvasSource extends Point> {
  readonly stationarySources: readonly Source[];
  readonly renderer: FieldRenderer<CanvasSource>;
}

/**
 * Keeps the picture of the field up to date. An edit is rendered at once at final quality. A drag is rendered
 * at coarse quality, once a display frame however many touch events arrive, and also while the clock is paused.
 */
export class FieldSceneStore<Source extends PlacedSource, CanvasSource extends Point> {
  scene: FieldScene<CanvasSource>;
  private drag: DragRendering<Source, CanvasSource> | undefined;
  private requestId: number | undefined;
  /** True when `sources` changed after the renderer last started a scene. */
  private isOutdated = false;
  private isSceneUnfinished = false;

  constructor(
    private readonly kind: FieldKind<Source, CanvasSource>,
    private readonly bounds: Rectangle,
    private readonly scheduler: FrameScheduler,
    private sources: readonly Source[],
  ) {
    this.scene = this.renderFinalScene();
    makeObservable<this, 'renderDragFrame'>(this, {
      scene: observableRef,
      update: action,
      renderDragFrame: action,
    });
  }

  update(sources: readonly Source[], isDragging: boolean): void {
    const previousSources = this.sources;
    this.sources = sources;
    if (isDragging && sources !== previousSources) {
      this.prepareDrag(sources.filter((source) => previousSources.includes(source)));
      this.isOutdated = true;
      this.requestDragFrame();
    } else if (!isDragging && (sources !== previousSources || this.drag)) {
      this.cancelDragFrame();
      this.drag = undefined;
      this.scene = this.renderFinalScene();
    }
  }

  cancelDragFrame(): void {
    if (this.requestId !== undefined) {
      this.scheduler.cancelFrame(this.requestId);
    }
    this.requestId = undefined;
  }

  private renderFinalScene(): FieldScene<CanvasSource> {
    const { law, projectSource } = this.kind;
    return new FieldRenderer(law, this.bounds, 'final').renderScene(this.sources.map(projectSource));
  }

  private prepareDrag(stationarySources: readonly Source[]): void {
    if (!compareShallow(stationarySources, this.drag?.stationarySources)) {
      const { law, projectSource } = this.kind;
      const renderer = new FieldRenderer(law, this.bounds, 'coarse', stationarySources.map(projectSource));
      this.drag = { stationarySources, renderer };
      this.isSceneUnfinished = false;
    }
  }

  private requestDragFrame(): void {
    this.requestId ??= this.scheduler.requestFrame(() => {
      this.requestId = undefined;
      if (this.drag) {
        this.renderDragFrame(this.drag);
      }
    });
  }

  private renderDragFrame({ stationarySources, renderer }: DragRendering<Source, CanvasSource>): void {
    if (!this.isSceneUnfinished) {
      this.isOutdated = false;
    }
    const movingSources = this.sources.filter((source) => !stationarySources.includes(source));
    const scene = renderer.renderFrame(movingSources.map(this.kind.projectSource));
    this.isSceneUnfinished = scene === undefined;
    this.scene = scene ?? this.scene;
    if (this.isSceneUnfinished || this.isOutdated) {
      this.requestDragFrame();
    }
  }
}

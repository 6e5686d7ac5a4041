import {
  type Arrangement,
  clearSelection,
  moveProbe,
  moveSource,
  type PlacedSource,
} from '../../physics/field/arrangement';
import { findNearestPoint } from '../../physics/field/findNearestPoint';
import { measureDistance } from '../../physics/vectors';
import type { Point } from '../../types/geometry';
import type { ColorName } from '../../types/palette';
import type { FieldController } from './types';

/** Returns the model for the finger's present position. */
type DragUpdate<Source extends PlacedSource> = (
  model: Arrangement<Source>,
  position: Point,
) => Arrangement<Source>;

interface LongPress {
  readonly ringColor: ColorName;
  readonly perform: () => void;
}

/** A control on the canvas, such as the rotation handle. It takes a touch before any source does. */
export interface CanvasHandle<Source extends PlacedSource> {
  readonly onTap: () => void;
  readonly updateDrag: DragUpdate<Source>;
}

/** What differs between the simulations' gestures. Positions and `touchRadius` are in model units. */
export interface TouchRules<Source extends PlacedSource> {
  readonly isTouching: (source: Source, position: Point, touchRadius: number) => boolean;
  readonly addSource: (position: Point) => void;
  readonly findLongPress: (position: Point, source: Source | undefined) => LongPress | undefined;
  readonly findHandle?: (position: Point, touchRadius: number) => CanvasHandle<Source> | undefined;
}

/** Interprets one finger's touches as edits. A touch that has dragged is never also a tap or a long press. */
export class FieldTouchController<Source extends PlacedSource> {
  private startPosition: Point = { x: 0, y: 0 };
  private isPressCancelled = false;
  private drag: { readonly update: DragUpdate<Source>; readonly loadCount: number } | undefined;

  constructor(
    private readonly store: FieldController<Source>,
    private readonly rules: TouchRules<Source>,
    private readonly touchRadius: number,
  ) {}

  beginTouch(position: Point): void {
    this.startPosition = position;
    this.isPressCancelled = false;
  }

  /** Rules out a tap and a long press for the rest of this touch. */
  cancelPress(): void {
    this.isPressCancelled = true;
  }

  /** The probe takes no taps, so a source can be placed anywhere. */
  tap(position: Point): void {
    if (this.isPressCancelled) {
      return;
    }
    const handle = this.findHandle(position);
    const source = this.findSource(position);
    if (handle) {
      handle.onTap();
    } else if (source) {
      this.store.updateModel((model) =>
        model.selectedId === source.id ? clearSelection(model) : { ...model, selectedId: source.id },
      );
    } else {
      this.rules.addSource(position);
    }
  }

  findLongPress(position: Point): LongPress | undefined {
    return this.findHandle(position)
      ? undefined
      : this.rules.findLongPress(position, this.findSource(position));
  }

  longPress(): void {
    if (!this.isPressCancelled) {
      this.findLongPress(this.startPosition)?.perform();
    }
  }

  beginDrag(): void {
    this.cancelPress();
    const update = this.findDragUpdate(this.startPosition);
    if (update) {
      this.drag = { update, loadCount: this.store.loadCount };
      this.store.beginGesture();
    }
  }

  moveDrag(position: Point): void {
    const update = this.getDragUpdate();
    if (update) {
      this.store.editModel((model) => update(model, position));
    }
  }

  endDrag(): void {
    if (this.getDragUpdate()) {
      this.store.endGesture();
    }
    this.drag = undefined;
  }

  /** Undo, reset or an example, pressed with another finger, replaces the state and ends its gesture. */
  private getDragUpdate(): DragUpdate<Source> | undefined {
    return this.drag?.loadCount === this.store.loadCount ? this.drag.update : undefined;
  }

  private findHandle(position: Point): CanvasHandle<Source> | undefined {
    return this.rules.findHandle?.(position, this.touchRadius);
  }

  private findSource(position: Point): Source | undefined {
    const sources = this.store.model.sources.filter((source) =>
      this.rules.isTouching(source, position, this.touchRadius),
    );
    return sources.length > 0 ? findNearestPoint(sources, position) : undefined;
  }

  private findDragUpdate(start: Point): DragUpdate<Source> | undefined {
    const handle = this.findHandle(start);
    if (handle) {
      return handle.updateDrag;
    }
    const { sources, probePosition } = this.store.model;
    const source = this.findSource(start);
    // The object keeps its offset from the finger, so that it does not jump when the drag starts.
    const applyDragOffset = (origin: Point, { x, y }: Point): Point => ({
      x: origin.x + x - start.x,
      y: origin.y + y - start.y,
    });
    const probeDistance = measureDistance(probePosition, start);
    const isTouchingProbe =
      this.store.parameters.showsProbe && sources.length > 0 && probeDistance <= this.touchRadius;
    if (isTouchingProbe && (!source || probeDistance < measureDistance(source, start))) {
      return (model, position) => moveProbe(model, applyDragOffset(probePosition, position));
    }
    return source && ((model, position) => moveSource(model, source.id, applyDragOffset(source, position)));
  }
}

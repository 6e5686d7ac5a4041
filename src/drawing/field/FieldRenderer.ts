import { traceContours } from '../../physics/field/contours';
import type { FieldLaw } from '../../physics/field/fieldLaw';
import { createGrid, type Grid, mapGrid } from '../../physics/field/grid';
import type { FieldLine, TraceSetup } from '../../physics/field/traceFieldLine';
import { type OutgoingLines, traceFieldLines, traceOutgoingLines } from '../../physics/field/traceFieldLines';
import type { Point, Rectangle } from '../../types/geometry';
import { createArrowheadsPath, createContourPath, createLinePath, PATH_SCALE } from './fieldPaths';

export const BAND_COUNT = 14;

const QUALITIES = {
  final: { cellSize: 8, turnAngleFactor: 1, distanceFraction: 0.45 },
  coarse: { cellSize: 16, turnAngleFactor: 2.8, distanceFraction: 0.75 },
};
/** In radians. Few sources make long lines, along which errors add up, and make short steps cheap. */
const [BASE_TURN_ANGLE, TURN_ANGLE_PER_SOURCE] = [0.035, 0.011];
/** Added to the squared strength, relative to the weakest band, so that a zero field has a finite logarithm. */
const RELATIVE_STRENGTH_FLOOR = 1e-3;

/** The picture of a field. Its paths are in units of 1/`PATH_SCALE` px. */
export interface FieldScene<Source> {
  readonly sources: readonly Source[];
  readonly grid: Grid;
  readonly lines: readonly FieldLine[];
  readonly linePath: string;
  readonly arrowheadPath: string;
  /** From weak to strong. Each covers all that is at least as strong, so they are painted in order. */
  readonly bandPaths: readonly string[];
}

/** The first half of the work on a scene. */
interface StartedScene<Source extends Point> {
  readonly setup: TraceSetup<Source>;
  readonly movingSources: readonly Source[];
  readonly outgoingLines: OutgoingLines<Source>;
}

const { log } = Math;

/** Turns sources, in canvas coordinates, into paths. */
export class FieldRenderer<Source extends Point> {
  private readonly grid: Grid;
  private stationaryField: readonly Point[] | undefined;
  private pendingScene: StartedScene<Source> | undefined;

  /** `stationarySources` are part of every scene, and their field on the grid is computed only once. */
  constructor(
    private readonly law: FieldLaw<Source>,
    private readonly bounds: Rectangle,
    private readonly quality: keyof typeof QUALITIES,
    private readonly stationarySources: readonly Source[] = [],
  ) {
    this.grid = createGrid(bounds, QUALITIES[quality].cellSize);
  }

  renderScene(movingSources: readonly Source[]): FieldScene<Source> {
    return this.finishScene(this.traceScene(movingSources));
  }

  get isSceneUnfinished(): boolean {
    return this.pendingScene !== undefined;
  }

  /** Does one frame's work. Returns undefined if the scene needs a call of `continueScene` in the next frame. */
  startScene(movingSources: readonly Source[]): FieldScene<Source> | undefined {
    this.pendingScene = this.traceScene(movingSources);
    return this.pendingScene.setup.sources.length > this.law.singleFrameSourceCount
      ? undefined
      : this.continueScene();
  }

  continueScene(): FieldScene<Source> | undefined {
    const { pendingScene } = this;
    this.pendingScene = undefined;
    return pendingScene && this.finishScene(pendingScene);
  }

  private traceScene(movingSources: readonly Source[]): StartedScene<Source> {
    const { law, bounds } = this;
    const { turnAngleFactor, distanceFraction } = QUALITIES[this.quality];
    const sources = [...this.stationarySources, ...movingSources];
    const turnAngle = turnAngleFactor * (BASE_TURN_ANGLE + TURN_ANGLE_PER_SOURCE * sources.length);
    const setup = { law, sources, bounds, stepLimits: { turnAngle, distanceFraction } };
    return { setup, movingSources, outgoingLines: traceOutgoingLines(setup) };
  }

  private finishScene({ setup, movingSources, outgoingLines }: StartedScene<Source>): FieldScene<Source> {
    const lines = traceFieldLines(setup, outgoingLines);
    const bands = traceContours(this.grid, this.sampleBandLevels(movingSources), BAND_COUNT, PATH_SCALE);
    return {
      sources: setup.sources,
      grid: this.grid,
      lines,
      linePath: lines.map(createLinePath).join(''),
      arrowheadPath: createArrowheadsPath(lines),
      bandPaths: bands.map(createContourPath),
    };
  }

  /** Returns log |field| at each node, scaled so that band n starts at the value n. */
  private sampleBandLevels(movingSources: readonly Source[]): number[] {
    const { sampleField, weakStrength, strongStrength } = this.law;
    const weakSquared = weakStrength * weakStrength;
    const levelsPerLog = (BAND_COUNT - 1) / log((strongStrength * strongStrength) / weakSquared);
    const stationaryField = this.getStationaryField();
    return mapGrid(this.grid, (x, y, index) => {
      let { x: fieldX, y: fieldY } = sampleField(movingSources, x, y);
      if (stationaryField) {
        const stationary = stationaryField[index];
        fieldX += stationary.x;
        fieldY += stationary.y;
      }
      return levelsPerLog * log((fieldX * fieldX + fieldY * fieldY) / weakSquared + RELATIVE_STRENGTH_FLOOR);
    });
  }

  private getStationaryField(): readonly Point[] | undefined {
    const { law, grid, stationarySources } = this;
    if (stationarySources.length > 0) {
      this.stationaryField ??= mapGrid(grid, (x, y) => law.sampleField(stationarySources, x, y));
    }
    return this.stationaryField;
  }
}

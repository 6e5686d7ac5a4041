import type { Arrangement, PlacedSource } from '../../physics/field/arrangement';
import type { FieldLaw } from '../../physics/field/fieldLaw';
import type { HeatMapColors } from '../../theme/palettes';
import type { Point } from '../../types/geometry';
import type { SimulationController } from '../../types/simulation';
import type { FieldTranslate } from './strings';

/** The layers that both field simulations have. */
export type FieldParameters = {
  readonly showsLines: boolean;
  readonly showsStrength: boolean;
  readonly showsProbe: boolean;
};

/** The part of a field simulation's store that the shared code uses. */
export type FieldController<Source extends PlacedSource> = Omit<
  SimulationController<FieldParameters, Arrangement<Source>>,
  'parameterDefinitions' | 'setParameter'
>;

export interface FieldProps<Source extends PlacedSource> {
  readonly store: FieldController<Source>;
  readonly translate: FieldTranslate;
}

export type FieldName = keyof HeatMapColors;

/** How a model's sources become the sources of a field law. */
export interface FieldKind<Source extends PlacedSource, CanvasSource extends Point> {
  readonly name: FieldName;
  readonly law: FieldLaw<CanvasSource>;
  /** Converts a source to canvas coordinates. */
  readonly projectSource: (source: Source) => CanvasSource;
}

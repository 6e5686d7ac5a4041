import { HIDDEN_LAYER, VISIBLE_LAYER } from '../../drawing/field/fieldDefinition';
import type { FieldParameters } from '../../drawing/field/types';
import type { ParameterDefinitions } from '../../types/parameters';

/** The probe of this simulation is a compass. */
export type MagneticParameters = FieldParameters & { readonly showsNeedles: boolean };

export const PARAMETERS: ParameterDefinitions<MagneticParameters> = {
  showsLines: VISIBLE_LAYER,
  showsStrength: VISIBLE_LAYER,
  showsNeedles: HIDDEN_LAYER,
  showsProbe: VISIBLE_LAYER,
};

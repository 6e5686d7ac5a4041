import { HIDDEN_LAYER, VISIBLE_LAYER } from '../../drawing/field/fieldDefinition';
import type { FieldParameters } from '../../drawing/field/types';
import type { ParameterDefinitions } from '../../types/parameters';

export type ElectricParameters = FieldParameters & { readonly showsEquipotentials: boolean };

export const PARAMETERS: ParameterDefinitions<ElectricParameters> = {
  showsLines: VISIBLE_LAYER,
  showsStrength: VISIBLE_LAYER,
  showsEquipotentials: HIDDEN_LAYER,
  showsProbe: VISIBLE_LAYER,
};

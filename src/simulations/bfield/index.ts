import { z } from 'zod';
import { createFieldDefinition } from '../../drawing/field/fieldDefinition';
import { FULL_TURN } from '../../physics/constants';
import { createArrangementSchema, PLACED_SOURCE_SCHEMA } from '../../physics/field/arrangement';
import { defineSimulation } from '../defineSimulation';
import { getCanvasActions } from './actions';
import { MagneticCanvas } from './MagneticCanvas';
import { MagneticPanel, MagneticToolbarActions } from './MagneticPanel';
import { MagneticThumbnail } from './MagneticThumbnail';
import { EXAMPLES } from './examples';
import { describeState, getExplanation, QUESTIONS } from './explanation';
import { getFormula } from './formulas';
import { type Magnet, type MagneticModel, MAXIMUM_MAGNET_COUNT } from './model';
import { type MagneticParameters, PARAMETERS } from './parameters';
import { type MagneticStrings, en } from './strings/en';
import { ja } from './strings/ja';

const MAGNET_SCHEMA = PLACED_SOURCE_SCHEMA.extend({
  angle: z.number().min(-FULL_TURN).max(FULL_TURN),
  strength: z.number().min(0.1).max(10),
});

export const bfield = defineSimulation<MagneticParameters, MagneticModel, MagneticStrings>({
  ...createFieldDefinition<Magnet>(),
  type: 'bfield',
  strings: { en, ja },
  parameters: PARAMETERS,
  modelSchema: createArrangementSchema(MAGNET_SCHEMA, MAXIMUM_MAGNET_COUNT),
  Canvas: MagneticCanvas,
  Panel: MagneticPanel,
  PresentationPanel: MagneticPanel,
  ToolbarActions: MagneticToolbarActions,
  Thumbnail: MagneticThumbnail,
  getFormula,
  getExplanation,
  describeState,
  getCanvasActions,
  examples: EXAMPLES,
  questions: QUESTIONS,
});

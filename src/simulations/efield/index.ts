import { z } from 'zod';
import { createFieldDefinition } from '../../drawing/field/fieldDefinition';
import { createArrangementSchema, PLACED_SOURCE_SCHEMA } from '../../physics/field/arrangement';
import { defineSimulation } from '../defineSimulation';
import { getCanvasActions } from './actions';
import { ElectricCanvas } from './ElectricCanvas';
import { ElectricPanel, ElectricToolbarActions } from './ElectricPanel';
import { ElectricThumbnail } from './ElectricThumbnail';
import { EXAMPLES } from './examples';
import { describeState, getExplanation, QUESTIONS } from './explanation';
import { getFormula } from './formulas';
import { type Charge, type ElectricModel, MAXIMUM_CHARGE_COUNT } from './model';
import { type ElectricParameters, PARAMETERS } from './parameters';
import { type ElectricStrings, en } from './strings/en';
import { ja } from './strings/ja';

const CHARGE_SCHEMA = PLACED_SOURCE_SCHEMA.extend({ chargeSign: z.literal([1, -1]) });

export const efield = defineSimulation<ElectricParameters, ElectricModel, ElectricStrings>({
  ...createFieldDefinition<Charge>(),
  type: 'efield',
  strings: { en, ja },
  parameters: PARAMETERS,
  modelSchema: createArrangementSchema(CHARGE_SCHEMA, MAXIMUM_CHARGE_COUNT),
  Canvas: ElectricCanvas,
  Panel: ElectricPanel,
  PresentationPanel: ElectricPanel,
  ToolbarActions: ElectricToolbarActions,
  Thumbnail: ElectricThumbnail,
  getFormula,
  getExplanation,
  describeState,
  getCanvasActions,
  examples: EXAMPLES,
  questions: QUESTIONS,
});

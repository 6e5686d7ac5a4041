import { z } from 'zod';
import { defineSimulation } from '../defineSimulation';
import { EXAMPLES } from './examples';
import { describeState, getExplanation, QUESTIONS } from './explanation';
import { getFormula } from './formulas';
import { CANVAS_SIZE } from './geometry';
import { IonicCanvas } from './IonicCanvas';
import { IonicGraph } from './IonicGraph';
import { IonicPanel } from './IonicPanel';
import { IonicThumbnail } from './IonicThumbnail';
import { advanceIonic, INITIAL_MODEL, type IonicModel } from './model';
import { type IonicParameters, PARAMETERS } from './parameters';
import { en, type IonicStrings } from './strings/en';
import { ja } from './strings/ja';

const ACCUMULATOR_SCHEMA = z.number().min(0).max(Number.MAX_SAFE_INTEGER);

export const ionic = defineSimulation<IonicParameters, IonicModel, IonicStrings>({
  type: 'ionic',
  strings: { en, ja },
  parameters: PARAMETERS,
  initialModel: INITIAL_MODEL,
  modelSchema: z.object({
    ionDistance: ACCUMULATOR_SCHEMA,
    wireDistance: ACCUMULATOR_SCHEMA,
    thermalPhase: ACCUMULATOR_SCHEMA,
  }),
  advanceState: advanceIonic,
  canvasSize: CANVAS_SIZE,
  Canvas: IonicCanvas,
  Panel: IonicPanel,
  PresentationPanel: IonicGraph,
  Thumbnail: IonicThumbnail,
  getFormula,
  getExplanation,
  describeState,
  examples: EXAMPLES,
  questions: QUESTIONS,
});

import { z } from 'zod';
import { defineSimulation } from '../defineSimulation';
import { EXAMPLES } from './examples';
import { describeState, getExplanation, QUESTIONS } from './explanation';
import { getFormula } from './formulas';
import { CANVAS_SIZE } from './geometry';
import { advanceTransformer, INITIAL_MODEL, type TransformerModel } from './model';
import { PARAMETERS, type TransformerParameters } from './parameters';
import { en, type TransformerStrings } from './strings/en';
import { ja } from './strings/ja';
import { TransformerCanvas } from './TransformerCanvas';
import { TransformerGraph } from './TransformerGraph';
import { TransformerPanel } from './TransformerPanel';
import { TransformerThumbnail } from './TransformerThumbnail';

export const transformer = defineSimulation<TransformerParameters, TransformerModel, TransformerStrings>({
  type: 'transformer',
  strings: { en, ja },
  parameters: PARAMETERS,
  initialModel: INITIAL_MODEL,
  modelSchema: z.object({ phase: z.number().min(0).max(Number.MAX_SAFE_INTEGER) }),
  advanceState: advanceTransformer,
  canvasSize: CANVAS_SIZE,
  Canvas: TransformerCanvas,
  Panel: TransformerPanel,
  PresentationPanel: TransformerGraph,
  Thumbnail: TransformerThumbnail,
  getFormula,
  getExplanation,
  describeState,
  examples: EXAMPLES,
  questions: QUESTIONS,
});

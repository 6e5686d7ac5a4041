import { z } from 'zod';
import { defineSimulation } from '../defineSimulation';
import { getCanvasActions } from './actions';
import { describeState } from './description';
import { EXAMPLES } from './examples';
import { getExplanation, QUESTIONS } from './explanation';
import { getFormula } from './formulas';
import { CANVAS_SIZE } from './geometry';
import { InductionCanvas } from './InductionCanvas';
import { InductionPanel, InductionPresentationPanel } from './InductionPanel';
import { InductionThumbnail } from './InductionThumbnail';
import {
  advanceInduction,
  applyParameterChange,
  captureModel,
  type InductionModel,
  INITIAL_MODEL,
} from './model';
import { POSITION_LIMIT } from './motion';
import { type InductionParameters, PARAMETERS } from './parameters';
import { en, type InductionStrings } from './strings/en';
import { ja } from './strings/ja';

const MAXIMUM_MOVE_COUNT = 16;
const MAXIMUM_MOVE_SECONDS = 60;

const positionSchema = z.number().min(-POSITION_LIMIT).max(POSITION_LIMIT);
const moveSchema = z.object({
  targetPosition: positionSchema,
  durationSeconds: z.number().min(0).max(MAXIMUM_MOVE_SECONDS),
});

export const induction = defineSimulation<InductionParameters, InductionModel, InductionStrings>({
  type: 'induction',
  strings: { en, ja },
  parameters: PARAMETERS,
  initialModel: INITIAL_MODEL,
  // Only the examples have pending moves: `captureModel` empties them.
  modelSchema: z.object({
    magnetPosition: positionSchema,
    pendingMoves: z.array(moveSchema).max(MAXIMUM_MOVE_COUNT),
  }),
  advanceState: advanceInduction,
  applyParameterChange,
  captureModel,
  selectArrangement: (model) => model.magnetPosition,
  isRealTimeOnly: true,
  canvasSize: CANVAS_SIZE,
  Canvas: InductionCanvas,
  Panel: InductionPanel,
  PresentationPanel: InductionPresentationPanel,
  Thumbnail: InductionThumbnail,
  getFormula,
  getExplanation,
  describeState,
  getCanvasActions,
  examples: EXAMPLES,
  questions: QUESTIONS,
});

import { z } from 'zod';
import { defineSimulation } from '../defineSimulation';
import { CircuitCanvas } from './CircuitCanvas';
import { CircuitGraph } from './CircuitGraph';
import { CircuitPanel } from './CircuitPanel';
import { CircuitThumbnail } from './CircuitThumbnail';
import { EXAMPLES } from './examples';
import { describeState, getExplanation, QUESTIONS } from './explanation';
import { getFormula } from './formulas';
import { CANVAS_SIZE } from './geometry';
import { advanceCircuit, type CircuitModel } from './model';
import { type CircuitParameters, PARAMETERS } from './parameters';
import { type CircuitStrings, en } from './strings/en';
import { ja } from './strings/ja';

export const circuit = defineSimulation<CircuitParameters, CircuitModel, CircuitStrings>({
  type: 'circuit',
  strings: { en, ja },
  parameters: PARAMETERS,
  initialModel: { transferredCharge: 0 },
  modelSchema: z.object({ transferredCharge: z.number().min(0).max(Number.MAX_SAFE_INTEGER) }),
  advanceState: advanceCircuit,
  canvasSize: CANVAS_SIZE,
  Canvas: CircuitCanvas,
  Panel: CircuitPanel,
  PresentationPanel: CircuitGraph,
  Thumbnail: CircuitThumbnail,
  getFormula,
  getExplanation,
  describeState,
  examples: EXAMPLES,
  questions: QUESTIONS,
});

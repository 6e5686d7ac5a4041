import { defineSimulation } from '../defineSimulation';
import { getCanvasActions } from './actions';
import { CapacitorCanvas } from './CapacitorCanvas';
import { CapacitorGraph } from './CapacitorGraph';
import { CapacitorPanel } from './CapacitorPanel';
import { CapacitorThumbnail } from './CapacitorThumbnail';
import { EXAMPLES } from './examples';
import { describeState, getExplanation, QUESTIONS } from './explanation';
import { getFormula } from './formulas';
import { CANVAS_SIZE } from './geometry';
import { advanceCapacitor, applyParameterChange, type CapacitorModel, EMPTY_CAPACITOR } from './model';
import { modelSchema } from './modelSchema';
import { type CapacitorParameters, PARAMETERS } from './parameters';
import { type CapacitorStrings, en } from './strings/en';
import { ja } from './strings/ja';

export const capacitor = defineSimulation<CapacitorParameters, CapacitorModel, CapacitorStrings>({
  type: 'capacitor',
  strings: { en, ja },
  parameters: PARAMETERS,
  initialModel: EMPTY_CAPACITOR,
  modelSchema,
  advanceState: advanceCapacitor,
  applyParameterChange,
  canvasSize: CANVAS_SIZE,
  Canvas: CapacitorCanvas,
  Panel: CapacitorPanel,
  PresentationPanel: CapacitorGraph,
  Thumbnail: CapacitorThumbnail,
  getFormula,
  getExplanation,
  describeState,
  getCanvasActions,
  examples: EXAMPLES,
  questions: QUESTIONS,
});

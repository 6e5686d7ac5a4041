import { z } from 'zod';
import { defineSimulation } from '../defineSimulation';
import { EXAMPLES } from './examples';
import { describeState, getExplanation, QUESTIONS } from './explanation';
import { getFormula } from './formulas';
import { CANVAS_SIZE, GeneratorCanvas } from './GeneratorCanvas';
import { GeneratorGraph } from './GeneratorGraph';
import { GeneratorPanel } from './GeneratorPanel';
import { GeneratorThumbnail } from './GeneratorThumbnail';
import { advanceGenerator, type GeneratorModel, PHASE_PERIOD } from './model';
import { type GeneratorParameters, PARAMETERS } from './parameters';
import { en, type GeneratorStrings } from './strings/en';
import { ja } from './strings/ja';

export const generator = defineSimulation<GeneratorParameters, GeneratorModel, GeneratorStrings>({
  type: 'generator',
  strings: { en, ja },
  parameters: PARAMETERS,
  // At phase 0 the coil is seen edge-on, which is a poor first picture when the simulation opens paused.
  initialModel: { phase: Math.PI / 4 },
  modelSchema: z.object({ phase: z.number().min(0).max(PHASE_PERIOD) }),
  advanceState: advanceGenerator,
  canvasSize: CANVAS_SIZE,
  Canvas: GeneratorCanvas,
  Panel: GeneratorPanel,
  PresentationPanel: GeneratorGraph,
  Thumbnail: GeneratorThumbnail,
  getFormula,
  getExplanation,
  describeState,
  examples: EXAMPLES,
  questions: QUESTIONS,
});

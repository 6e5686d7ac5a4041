import { z } from 'zod';
import { defineSimulation } from '../defineSimulation';
import { EXAMPLES } from './examples';
import { describeState, getExplanation, QUESTIONS } from './explanation';
import { getFormula } from './formulas';
import { advanceWave, applyVacuumConstraint, type WaveModel } from './model';
import { PARAMETERS, type WaveParameters } from './parameters';
import { CANVAS_SIZE } from './projection';
import { en, type WaveStrings } from './strings/en';
import { ja } from './strings/ja';
import { WaveCanvas } from './WaveCanvas';
import { WavePanel, WavePresentationPanel } from './WavePanel';
import { WaveThumbnail } from './WaveThumbnail';

export const wave = defineSimulation<WaveParameters, WaveModel, WaveStrings>({
  type: 'wave',
  strings: { en, ja },
  parameters: PARAMETERS,
  // A quarter cycle puts whole lobes in the first picture, which stays on screen when motion is reduced.
  initialModel: { cycleCount: 0.25 },
  modelSchema: z.object({ cycleCount: z.number().min(0).max(Number.MAX_SAFE_INTEGER) }),
  advanceState: advanceWave,
  applyParameterChange: applyVacuumConstraint,
  canvasSize: CANVAS_SIZE,
  Canvas: WaveCanvas,
  Panel: WavePanel,
  PresentationPanel: WavePresentationPanel,
  Thumbnail: WaveThumbnail,
  getFormula,
  getExplanation,
  describeState,
  examples: EXAMPLES,
  questions: QUESTIONS,
});

import { z } from 'zod';
import { defineSimulation } from '../defineSimulation';
import { advanceCarriers, type HallModel, restartBuildUpOnSwitch, SETTLED_TRAVEL } from './carrierMotion';
import { EXAMPLES } from './examples';
import { describeState, getExplanation, QUESTIONS } from './explanation';
import { getFormula } from './formulas';
import { CANVAS_SIZE } from './geometry';
import { HallCanvas } from './HallCanvas';
import { HallPanel, HallPresentationPanel } from './HallPanel';
import { HallThumbnail } from './HallThumbnail';
import { type HallParameters, PARAMETERS } from './parameters';
import { en, type HallStrings } from './strings/en';
import { ja } from './strings/ja';

export const hall = defineSimulation<HallParameters, HallModel, HallStrings>({
  type: 'hall',
  strings: { en, ja },
  parameters: PARAMETERS,
  initialModel: { driftPhase: 0, travelSinceSwitch: SETTLED_TRAVEL },
  modelSchema: z.object({
    driftPhase: z.number().min(0).max(1),
    travelSinceSwitch: z.number().min(0).max(SETTLED_TRAVEL),
  }),
  advanceState: advanceCarriers,
  applyParameterChange: restartBuildUpOnSwitch,
  canvasSize: CANVAS_SIZE,
  Canvas: HallCanvas,
  Panel: HallPanel,
  PresentationPanel: HallPresentationPanel,
  Thumbnail: HallThumbnail,
  getFormula,
  getExplanation,
  describeState,
  examples: EXAMPLES,
  questions: QUESTIONS,
});

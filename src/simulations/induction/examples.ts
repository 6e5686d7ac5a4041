import type { SimulationExample } from '../../types/simulation';
import type { InductionModel } from './model';
import {
  createPass,
  createSteadyMotion,
  createSteadyMove,
  PASS_DISTANCE,
  PASS_SPEEDS,
  POSITION_LIMIT,
} from './motion';
import type { InductionParameters } from './parameters';

const { slowPass, fastPass } = PASS_SPEEDS;

export const EXAMPLES: readonly SimulationExample<InductionParameters, InductionModel>[] = [
  { key: 'stopInside', model: createSteadyMotion(-PASS_DISTANCE, 0, slowPass) },
  { key: 'pullAway', model: createSteadyMotion(-0.03, -POSITION_LIMIT, slowPass / 2) },
  {
    key: 'slowInFastOut',
    model: {
      magnetPosition: -PASS_DISTANCE,
      pendingMoves: [
        createSteadyMove(-PASS_DISTANCE, 0, slowPass),
        { targetPosition: 0, durationSeconds: 0.7 },
        createSteadyMove(0, -PASS_DISTANCE, fastPass),
      ],
    },
  },
  { key: 'doubleTurns', parameters: { turnCount: 200 }, model: createPass(slowPass) },
  { key: 'southFirst', parameters: { leadingPole: 'south' }, model: createPass(slowPass) },
];

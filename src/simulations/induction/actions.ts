import type { CanvasAction } from '../../types/simulation';
import { startMotion } from './model';
import { clampPosition, createPass, createSteadyMotion, type Motion, PASS_SPEEDS } from './motion';
import type { InductionProps, InductionStore } from './types';

/** In meters: how far one accessibility action moves the magnet. */
const STEP_DISTANCE = 0.03;

function playMotion(store: InductionStore, motion: Motion): void {
  store.editModel((model) => startMotion(model, motion));
  store.setPaused(false);
}

export function playPass(store: InductionStore, passName: keyof typeof PASS_SPEEDS): void {
  playMotion(store, createPass(PASS_SPEEDS[passName]));
}

function playStep(store: InductionStore, direction: 1 | -1): void {
  const { magnetPosition } = store.model;
  const targetPosition = clampPosition(magnetPosition + direction * STEP_DISTANCE);
  playMotion(store, createSteadyMotion(magnetPosition, targetPosition, PASS_SPEEDS.slowPass));
}

export function getCanvasActions({ store, translate }: InductionProps): CanvasAction[] {
  return [
    { name: 'moveRight', label: translate('actions.moveRight'), perform: () => playStep(store, 1) },
    { name: 'moveLeft', label: translate('actions.moveLeft'), perform: () => playStep(store, -1) },
    { name: 'slowPass', label: translate('actions.slowPass'), perform: () => playPass(store, 'slowPass') },
    { name: 'fastPass', label: translate('actions.fastPass'), perform: () => playPass(store, 'fastPass') },
  ];
}

import { createStandardScenes, type Scene } from '../scene';

export const SCENES: Scene[] = createStandardScenes('ionic', 'concentrated');

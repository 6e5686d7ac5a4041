/** In flashes per real second: the limit of WCAG success criterion 2.3.1. */
const MAXIMUM_FLASH_RATE = 3;

/** True when something that flashes `flashRate` times per real second has to be drawn steady instead. */
export function exceedsFlashLimit(flashRate: number): boolean {
  return flashRate > MAXIMUM_FLASH_RATE;
}

import { compareStructural, computed } from 'mobx';

const FRACTION_LEVEL_COUNT = 100;

/**
 * Inside an `observer` component, returns `select()` and renders the component again only when that
 * result changes structurally, rather than whenever an observable that `select` reads changes.
 */
export function selectValue<Value>(select: () => Value): Value {
  return computed(select, { equals: compareStructural }).get();
}

/** As `selectValue`, for a fraction from 0 to 1. It is quantized, so that a change too small to see renders nothing. */
export function selectFraction(select: () => number): number {
  return selectValue(() => Math.round(FRACTION_LEVEL_COUNT * select()) / FRACTION_LEVEL_COUNT);
}

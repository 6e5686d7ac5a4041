import { compareStructural, computed } from 'mobx';

/**
 * Inside an `observer` component, returns `select()` and renders the component again only when that
 * result changes structurally, rather than whenever an observable that `select` reads changes.
 */
export function selectValue<Value>(select: () => Value): Value {
  return computed(select, { equals: compareStructural }).get();
}

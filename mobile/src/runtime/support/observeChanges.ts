import type { ReadonlyStore } from '../Runtime';

/** Calls `listener` whenever an element of the fixed-length list from `selectValues` changes. */
export function observeChanges<State>(
  store: ReadonlyStore<State>,
  selectValues: (state: State) => unknown[],
  listener: () => void,
): void {
  let previousValues = selectValues(store.getState());
  store.subscribe(() => {
    const values = selectValues(store.getState());
    if (values.every((value, index) => Object.is(value, previousValues[index]))) return;
    previousValues = values;
    listener();
  });
}

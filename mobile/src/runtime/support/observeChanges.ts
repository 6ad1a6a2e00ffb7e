import { shallow } from 'zustand/vanilla/shallow';

import type { ReadonlyStore } from '../Runtime';

/** Calls `listener` whenever one of the values that `selectValues` returns has changed. */
export function observeChanges<State>(
  store: ReadonlyStore<State>,
  selectValues: (state: State) => unknown[],
  listener: () => void,
): void {
  let previousValues = selectValues(store.getState());
  store.subscribe(() => {
    const values = selectValues(store.getState());
    if (shallow(values, previousValues)) return;
    previousValues = values;
    listener();
  });
}

import { AppState } from 'react-native';

import { Emitter } from './fakes/Emitter';

/** Makes React Native's mocked `AppState` observable, and returns the function that changes it. */
export function mockAppState(initialState) {
  const changes = new Emitter();
  AppState.currentState = initialState;
  AppState.addEventListener = (_type, listener) => ({ remove: changes.addListener(listener) });
  return (state) => {
    AppState.currentState = state;
    changes.emitValue(state);
  };
}

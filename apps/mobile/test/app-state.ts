import { AppState, type AppStateStatus } from 'react-native';

/** Moves React Native's mocked `AppState`, which emits no events by itself. */
export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  calls.forEach(([eventName, listener], index) => {
    const isRemoved = results[index]?.value.remove.mock.calls.length > 0;
    if (eventName === 'change' && !isRemoved) listener(state);
  });
}

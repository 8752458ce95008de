import { useState, type ReactElement } from 'react';

/**
 * Sorts `elements` by when each key first appeared, so that a new element is always the last.
 * On Android, react-native-maps overwrites its record of the child at the index of an insertion,
 * and that child then stays on the map for good.
 */
export function useAppendOrder(elements: ReactElement[]) {
  const [previousKeys, setPreviousKeys] = useState<ReactElement['key'][]>([]);
  const elementsByKey = new Map(elements.map((element) => [element.key, element]));
  const remainingKeys = previousKeys.filter((key) => elementsByKey.has(key));
  const keys = [...new Set([...remainingKeys, ...elementsByKey.keys()])];

  if (keys.join() !== previousKeys.join()) {
    setPreviousKeys(keys);
  }
  return keys.map((key) => elementsByKey.get(key));
}

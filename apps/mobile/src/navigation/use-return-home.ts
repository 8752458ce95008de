import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that closes every screen above the map. */
export function useReturnHome() {
  const navigation = useNavigation();
  return useCallback(() => navigation.navigate('Main', undefined, { pop: true }), [navigation]);
}

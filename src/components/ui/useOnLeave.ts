import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { hasSheet } from './sheets/openSheets';

/** Runs when another screen takes this one's place. A sheet takes the focus too, but does not count. */
export function useOnLeave(onLeave: () => void): void {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('blur', () => hasSheet() || onLeave()),
    [navigation, onLeave],
  );
}

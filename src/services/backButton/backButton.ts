import { BackHandler } from 'react-native';

/** Android's back button or gesture. A press that no listener takes closes the app. */
export function onBackButton(takesPress: () => boolean): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', takesPress);
  return () => subscription.remove();
}

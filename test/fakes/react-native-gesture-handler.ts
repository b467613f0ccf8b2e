// Real drags and swipes are tested in the browser.
export { View as default, View as GestureHandlerRootView } from 'react-native';

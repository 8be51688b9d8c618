// The browser's navigation has no swipe gestures.
export { View as GestureRoot } from 'react-native';

// A browser handles its own gestures, and is spared loading the library.
export { View as GestureRoot } from 'react-native';

// A browser keeps the focused field above its keyboard by itself.
export { Fragment as InputProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';

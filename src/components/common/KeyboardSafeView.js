import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/** Fills the rest of a `Screen` down to the keyboard. Neither platform resizes the window. */
export function KeyboardSafeView({ children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.view}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});

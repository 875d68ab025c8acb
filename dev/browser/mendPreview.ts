import "./preview.css";
import { BackHandler, TextInput } from "react-native";

// The bottom sheet's input calls this on blur, and react-native-web has only its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField.bind(TextInput.State),
});

// A browser has no Android back button, and react-native-web logs an error when asked about it.
Object.assign(BackHandler, { addEventListener: () => ({ remove: () => undefined }) });

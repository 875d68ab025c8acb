import "./preview.css";
import { TextInput } from "react-native";

// The bottom sheet's input calls this on blur, and react-native-web has only its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField.bind(TextInput.State),
});

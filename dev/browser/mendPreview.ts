import "./preview.css";
import { Appearance, BackHandler, TextInput } from "react-native";

// The bottom sheet's input calls this on blur, and react-native-web has only its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField.bind(TextInput.State),
});

// A browser has no Android back button, and react-native-web logs an error when asked about it.
Object.assign(BackHandler, { addEventListener: () => ({ remove: () => undefined }) });

// The bottom sheet's browser build says this of every text input and every sheet that closes.
const warn = console.warn;
console.warn = (...parts: unknown[]) => {
  if (parts[0] !== "could not find scrollable ref!") warn(...parts);
};

// react-native-web resubscribes on each render, so most views would miss a switch to dark.
type SchemeListener = Parameters<typeof Appearance.addChangeListener>[0];
const schemeListeners = new Set<SchemeListener>();
window.matchMedia("(prefers-color-scheme: dark)").addEventListener("change", ({ matches }) => {
  for (const listener of [...schemeListeners]) {
    listener({ colorScheme: matches ? "dark" : "light" });
  }
});
Object.assign(Appearance, {
  addChangeListener(listener: SchemeListener) {
    schemeListeners.add(listener);
    return { remove: () => schemeListeners.delete(listener) };
  },
});

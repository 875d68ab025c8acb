// A link to a screen that doesn't exist opens the app as usual.
export { default } from "./index";

/** The app's name in both stores. */
export const APP_ID = "za.co.ompad.app";

/** The app's name in both stores. It has to match app.config.ts. */
export const APP_ID = "za.co.ompad.app";

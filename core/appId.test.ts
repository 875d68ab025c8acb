import config from "@/app.config";
import { APP_ID } from "./appId";

test("the server checks purchases against the id that the app is built with", () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([APP_ID, APP_ID]);
});

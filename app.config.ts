// Lets Expo follow this file's imports of TypeScript.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { APP_ID } from "./core/appId";
import { DARK, LIGHT } from "./lib/theme";

const config: ExpoConfig = {
  name: "Ompad",
  slug: "ompad",
  scheme: "ompad",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    // Spoken guidance goes on when the phone is locked.
    infoPlist: { UIBackgroundModes: ["audio"] },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Trips and zones say where a person goes, so they stay out of the phone's cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: LIGHT.accent,
    },
    // Libraries ask for these, but the system's own pickers need none of them.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    "expo-router",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 120,
        backgroundColor: LIGHT.page,
        dark: { backgroundColor: DARK.page },
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Ompad uses your location to start routes and guide you turn by turn.",
        locationAlwaysAndWhenInUsePermission:
          "Ompad keeps sending your location to the person you share a drive with while the app is in the background.",
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "Ompad uses the camera when you add a photo to a report.",
        photosPermission: "Ompad opens your photos when you add one to a report.",
        microphonePermission: false,
      },
    ],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: LIGHT.accent }],
  ],
};

export default config;

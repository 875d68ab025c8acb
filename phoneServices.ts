import AsyncStorage from "@react-native-async-storage/async-storage";
import { getReactNativePersistence, type Persistence } from "firebase/auth";
import { PhoneMap } from "@/components/map/phone/PhoneMap";
import type { DeviceServices } from "@/providers/services";
import { phoneConnection } from "@/services/connection";
import { phoneCsvPicker } from "@/services/csvPicker";
import { phoneFiles } from "@/services/files";
import { phonePhotos } from "@/services/photos";
import { phoneSpeech } from "@/services/speech";
import { phoneSystemShare } from "@/services/systemShare";

/** The device services that work on any phone, with no store or push credentials and no drive. */
export type BuiltInServices = Omit<DeviceServices, "billing" | "push" | "location">;

export const builtInServices: BuiltInServices = {
  MapView: PhoneMap,
  connection: phoneConnection,
  csvPicker: phoneCsvPicker,
  files: phoneFiles,
  photos: phonePhotos,
  speech: phoneSpeech,
  systemShare: phoneSystemShare,
};

export const sessionPersistence: Persistence = getReactNativePersistence(AsyncStorage);

import "../browser/mendPreview";
import { phonePhotos } from "@/services/photos";
import { browserLocalPersistence } from "firebase/auth";
import { browserConnection } from "../browser/connection";
import { browserCsvPicker } from "../browser/csvPicker";
import { browserFiles } from "../browser/files";
import { BrowserMap } from "../browser/map/BrowserMap";
import { browserSpeech } from "../browser/speech";
import { browserSystemShare } from "../browser/systemShare";
import type { DevHost } from "./host";

export const host: DevHost = {
  address: window.location.hostname,
  persistence: browserLocalPersistence,
  services: {
    MapView: BrowserMap,
    connection: browserConnection,
    csvPicker: browserCsvPicker,
    files: browserFiles,
    photos: phonePhotos,
    speech: browserSpeech,
    systemShare: browserSystemShare,
  },
};

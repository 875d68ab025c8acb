import type { CsvPicker } from "@/services/csvPicker";
import { getDocumentAsync } from "expo-document-picker";

export const browserCsvPicker: CsvPicker = {
  async pick() {
    const { assets } = await getDocumentAsync({ type: [".csv", "text/*"], base64: false });
    return assets?.[0].file ?? null;
  },
};

import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Refusal } from "@/core/refusal";

// Android's file providers give a CSV file any of these types.
const CSV_TYPES = [
  "text/*",
  "application/csv",
  "application/vnd.ms-excel",
  "application/octet-stream",
];

export interface PickedFile {
  name: string;
  /** In bytes. */
  size: number;
  text(): Promise<string>;
}

export interface CsvPicker {
  /** Null when the moderator backs out. */
  pick(): Promise<PickedFile | null>;
}

export const phoneCsvPicker: CsvPicker = {
  async pick() {
    const { assets } = await getDocumentAsync({ type: CSV_TYPES });
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return {
      name: assets[0].name,
      size: file.size,
      text: () => file.text().catch(refuseAsUnreadable),
    };
  },
};

function refuseAsUnreadable(cause: unknown): never {
  throw new Refusal("invalid", "That file can't be read. Save it as CSV (UTF-8).", { cause });
}

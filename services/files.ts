import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { createDownloadResumable, deleteAsync } from "expo-file-system/legacy";

export interface Download {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (bytesSoFar: number) => void;
}

export interface Downloaded {
  status: number;
  bytes: Uint8Array;
  sha256: string;
}

/** The app's own files. Paths are relative, since iOS moves the app's folder on an update. */
export interface FileStore {
  uriOf(path: string): string;
  freeBytes(): Promise<number>;
  download(download: Download): Promise<Downloaded>;
  /** Makes the folders that the files need. */
  write(files: Map<string, Uint8Array>): Promise<void>;
  read(path: string): Promise<Uint8Array>;
  /** The names in a folder; none if it doesn't exist. */
  list(folder: string): Promise<string[]>;
  removeFolder(folder: string): Promise<void>;
}

export async function sha256Of(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

const uriOf = (path: string): string => Paths.join(Paths.document, path);

export const phoneFiles: FileStore = {
  uriOf,
  download,
  write,
  freeBytes: async () => Paths.availableDiskSpace,
  read: (path) => new File(uriOf(path)).bytes(),
  async list(folder) {
    const directory = new Directory(uriOf(folder));
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  // Directory.delete would hold up the app for as long as thousands of tiles take.
  removeFolder: (folder) => deleteAsync(uriOf(folder), { idempotent: true }),
};

async function download({ url, headers, signal, onProgress }: Download): Promise<Downloaded> {
  const file = new File(Paths.cache, "download");
  const task = createDownloadResumable(url, file.uri, { headers }, ({ totalBytesWritten }) =>
    onProgress(totalBytesWritten),
  );
  const cancel = (): Promise<void> => task.cancelAsync();
  signal.addEventListener("abort", cancel);
  try {
    const result = signal.aborted ? undefined : await task.downloadAsync();
    if (!result) throw new Error("The download was cancelled.");
    const bytes = await file.bytes();
    return { status: result.status, bytes, sha256: await sha256Of(bytes) };
  } finally {
    signal.removeEventListener("abort", cancel);
    // Only cancelling removes a task's progress listener.
    await cancel();
    await deleteAsync(file.uri, { idempotent: true });
  }
}

async function write(files: Map<string, Uint8Array>): Promise<void> {
  const root = Paths.document.uri;
  const folders = new Set([...files.keys()].map((path) => Paths.dirname(path)));
  for (const folder of folders) {
    new Directory(root, folder).create({ intermediates: true, idempotent: true });
  }
  for (const [path, bytes] of files) new File(root, path).write(bytes);
  // Those calls block, so touches and drawing get a turn before the next batch.
  await new Promise((resolve) => setTimeout(resolve));
}

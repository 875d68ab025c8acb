import { sha256Of, type Download, type Downloaded, type FileStore } from "@/services/files";

const TABLE = "files";

function resultOf<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

const opening = indexedDB.open("ompad-files");
opening.onupgradeneeded = () => opening.result.createObjectStore(TABLE);
const database = resultOf(opening);

async function openTable(mode: IDBTransactionMode): Promise<IDBObjectStore> {
  return (await database).transaction(TABLE, mode).objectStore(TABLE);
}

const pathsIn = (folder: string): IDBKeyRange =>
  IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

export async function findFile(path: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
  return resultOf((await openTable("readonly")).get(path));
}

/** Files as rows in IndexedDB, keyed by their paths. */
export const browserFiles: FileStore = {
  uriOf: (path) => path,
  download,
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  async write(files) {
    const table = await openTable("readwrite");
    await Promise.all([...files].map(([path, bytes]) => resultOf(table.put(bytes, path))));
  },
  async read(path) {
    const bytes = await findFile(path);
    if (!bytes) throw new Error(`There is no file at ${path}.`);
    return bytes;
  },
  async list(folder) {
    const paths = await resultOf((await openTable("readonly")).getAllKeys(pathsIn(folder)));
    return [
      ...new Set(
        paths.map(
          (path) =>
            String(path)
              .slice(folder.length + 1)
              .split("/")[0],
        ),
      ),
    ];
  },
  removeFolder: async (folder) => resultOf((await openTable("readwrite")).delete(pathsIn(folder))),
};

async function download({ url, headers, signal, onProgress }: Download): Promise<Downloaded> {
  const reply = await fetch(url, { headers, signal });
  const bytes = new Uint8Array(await reply.arrayBuffer());
  onProgress(bytes.length);
  return { status: reply.status, bytes, sha256: await sha256Of(bytes) };
}

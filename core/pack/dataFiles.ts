import { piecesOf, type DataFile, type PackManifest } from "./manifest";

/** Joins a file's pieces, holding one at a time beside the whole. */
export async function readDataFile(
  { dataBytes }: PackManifest,
  file: DataFile,
  readPiece: (path: string) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(dataBytes[file]);
  let bytesRead = 0;
  for (const { path, offset } of piecesOf(file, bytes.length)) {
    const piece = await readPiece(path);
    bytes.set(piece, offset);
    bytesRead += piece.length;
  }
  if (bytesRead !== bytes.length) throw new Error(`The pack's ${file} are incomplete.`);
  return bytes;
}

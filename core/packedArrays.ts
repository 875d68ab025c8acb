import { strFromU8, strToU8 } from "fflate";

type ArrayType =
  | Int8ArrayConstructor
  | Uint8ArrayConstructor
  | Int16ArrayConstructor
  | Uint16ArrayConstructor
  | Int32ArrayConstructor
  | Uint32ArrayConstructor
  | Float32ArrayConstructor
  | Float64ArrayConstructor;

/** A file of named typed arrays, which are used where they lie and never parsed. */
export interface PackedFormat {
  /** What errors call the file, such as "road graph". */
  name: string;
  version: number;
  arrays: Record<string, ArrayType>;
}

export type PackedArrays<Format extends PackedFormat> = {
  [Name in keyof Format["arrays"]]: Format["arrays"][Name]["prototype"];
};

const ALIGNMENT_BYTES = 8;

/** The file is its version, each array's length, and then the arrays in the format's order. */
export function packArrays<Format extends PackedFormat>(
  format: Format,
  arrays: PackedArrays<Format>,
): Uint8Array {
  const body = Object.keys(format.arrays).map((name) => arrays[name]);
  const parts = [Uint32Array.of(format.version, ...body.map(({ length }) => length)), ...body];
  const bytes = new Uint8Array(parts.reduce((size, part) => size + aligned(part.byteLength), 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(new Uint8Array(part.buffer, part.byteOffset, part.byteLength), offset);
    offset += aligned(part.byteLength);
  }
  return bytes;
}

export function unpackArrays<Format extends PackedFormat>(
  format: Format,
  file: Uint8Array,
): PackedArrays<Format> {
  const types = Object.entries(format.arrays);
  const headerBytes = aligned((1 + types.length) * Uint32Array.BYTES_PER_ELEMENT);
  if (file.length < headerBytes) throw new Error(`The ${format.name} is incomplete.`);

  const { buffer, byteOffset } = file.byteOffset % ALIGNMENT_BYTES ? new Uint8Array(file) : file;
  const [version, ...lengths] = new Uint32Array(buffer, byteOffset, 1 + types.length);
  if (version !== format.version) {
    throw new Error(`The ${format.name} has format ${version}, but ${format.version} is needed.`);
  }

  let offset = headerBytes;
  const views = types.map(([name, Type], i) => {
    const start = offset;
    offset += aligned(lengths[i] * Type.BYTES_PER_ELEMENT);
    if (offset > file.length) throw new Error(`The ${format.name} is incomplete.`);
    return [name, new Type(buffer as ArrayBuffer, byteOffset + start, lengths[i])];
  });
  return Object.fromEntries(views);
}

/** Stores what is no array of numbers, such as a list of names, as a `Uint8Array`. */
export function packJson(value: unknown): Uint8Array {
  return strToU8(JSON.stringify(value));
}

export function unpackJson<Value>(bytes: Uint8Array): Value {
  return JSON.parse(strFromU8(bytes));
}

function aligned(bytes: number): number {
  return Math.ceil(bytes / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}

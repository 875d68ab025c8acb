import { Refusal } from "../refusal";

// A JPEG is a run of segments, each starting with 0xFF and a marker (ITU-T T.81, annex B).
const PREFIX = 0xff;
const START = 0xd8;
const END = 0xd9;
const SCAN = 0xda;
const FRAMES = [0xc0, 0xc1, 0xc2];
const TABLES = [0xc4, 0xdb, 0xdd];
const PICTURE_MARKERS = [...FRAMES, ...TABLES, SCAN];

// A small file can claim a size that would exhaust a phone's memory.
const MOST_PIXELS_A_SIDE = 4096;
const MOST_SEGMENTS = 200;

/** Keeps only what draws the picture: no EXIF, comment, thumbnail or trailing data. */
export function plainJpeg(file: Uint8Array): Uint8Array {
  const kept = segmentsOf(file).filter(([, marker]) => PICTURE_MARKERS.includes(marker));
  const frames = kept.filter(([, marker]) => FRAMES.includes(marker));
  if (frames.length !== 1 || !kept.some(([, marker]) => marker === SCAN)) throw notAJpeg();

  const [height, width] = [uint16At(frames[0], 5), uint16At(frames[0], 7)];
  if (Math.max(height, width) > MOST_PIXELS_A_SIDE) {
    throw new Refusal("invalid", "That photo is too large.");
  }
  return Uint8Array.from(
    [PREFIX, START].concat(...kept.map((segment) => [...segment]), PREFIX, END),
  );
}

function segmentsOf(file: Uint8Array): Uint8Array[] {
  if (file[0] !== PREFIX || file[1] !== START) throw notAJpeg();
  const segments: Uint8Array[] = [];
  let start = 2;
  while (file[start] === PREFIX && segments.length < MOST_SEGMENTS) {
    const marker = file[start + 1];
    if (marker === END) return segments;
    const headerEnd = start + 2 + uint16At(file, start + 2);
    const end = marker === SCAN ? endOfScan(file, headerEnd) : headerEnd;
    segments.push(file.subarray(start, end));
    start = end;
  }
  throw notAJpeg();
}

/** A scan's data has no length. Within it, 0xFF is followed only by zero or a restart marker. */
function endOfScan(file: Uint8Array, from: number): number {
  for (let at = file.indexOf(PREFIX, from); at !== -1; at = file.indexOf(PREFIX, at + 1)) {
    const next = file[at + 1];
    const isRestart = next >= 0xd0 && next <= 0xd7;
    if (next !== 0 && !isRestart) return at;
  }
  throw notAJpeg();
}

function uint16At(bytes: Uint8Array, at: number): number {
  return (bytes[at] << 8) | bytes[at + 1];
}

function notAJpeg(): Refusal {
  return new Refusal("invalid", "That photo isn't a JPEG picture.");
}

import sharp from "sharp";

export const EXIF_OWNER = "Owner of this camera";

/** A noisy picture, as a camera would save it, with its owner's name in the EXIF data. */
export function cameraJpeg({ width = 64, height = 48, ...options } = {}) {
  const noise = { type: "gaussian", mean: 128, sigma: 60 };
  return sharp({ create: { width, height, channels: 3, background: "grey", noise } })
    .withExif({ IFD0: { Artist: EXIF_OWNER } })
    .jpeg(options)
    .toBuffer();
}

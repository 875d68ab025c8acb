import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { MAX_PHOTO_BASE64_LENGTH } from "@/core/api/reports";
import { Refusal } from "@/core/refusal";

export type PhotoSource = "camera" | "library";

export interface PhotoService {
  /** A JPEG in base64, within a report's limit and with no EXIF data; null if the driver backs out. */
  pick(source: PhotoSource): Promise<string | null>;
}

// Tried in turn until the photo fits.
const LONG_SIDES_PX = [1280, 960, 640];
const JPEG_QUALITY = 0.6;

export const phonePhotos: PhotoService = {
  async pick(source) {
    const { assets } = await (source === "camera"
      ? openCamera()
      : ImagePicker.launchImageLibraryAsync());
    return assets && shrink(assets[0].uri);
  },
};

async function openCamera(): Promise<ImagePicker.ImagePickerResult> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Refusal("forbidden", "Allow the camera in your phone's settings to take a photo.");
  }
  return ImagePicker.launchCameraAsync();
}

/** Draws the picture afresh, which leaves behind the EXIF data and the position in it. */
async function shrink(uri: string): Promise<string> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  try {
    for (const longSidePx of LONG_SIDES_PX) {
      const photo = await encode(original, longSidePx);
      if (photo && photo.length <= MAX_PHOTO_BASE64_LENGTH) return photo;
    }
    throw new Refusal("invalid", "That photo is too large. Please try another.");
  } finally {
    original.release();
  }
}

async function encode(image: ImageRef, longSidePx: number): Promise<string | undefined> {
  const scale = Math.min(1, longSidePx / Math.max(image.width, image.height));
  const width = Math.ceil(image.width * scale);
  const smaller = await ImageManipulator.manipulate(image).resize({ width }).renderAsync();
  const { base64 } = await smaller.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  return base64;
}

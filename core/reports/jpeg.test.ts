import sharp from "sharp";
import { cameraJpeg, EXIF_OWNER } from "@/tests/support/photos";
import { plainJpeg } from "./jpeg";

const pixelsOf = (jpeg) => sharp(Buffer.from(jpeg)).raw().toBuffer();

test.each([
  ["baseline", false],
  ["progressive", true],
])("a %s picture keeps every pixel", async (_, progressive) => {
  const photo = await cameraJpeg({ progressive });
  expect((await pixelsOf(plainJpeg(photo))).equals(await pixelsOf(photo))).toBe(true);
});

test("EXIF data is dropped", async () => {
  const photo = await cameraJpeg();
  expect(photo.includes(EXIF_OWNER)).toBe(true);
  expect(Buffer.from(plainJpeg(photo)).includes(EXIF_OWNER)).toBe(false);
});

test("whatever follows the picture is dropped", async () => {
  const photo = await cameraJpeg();
  expect(plainJpeg(Buffer.concat([photo, Buffer.from("a video clip")]))).toEqual(plainJpeg(photo));
});

test("a PNG is refused", async () => {
  const png = await sharp(await cameraJpeg())
    .png()
    .toBuffer();
  expect(() => plainJpeg(png)).toThrow("isn't a JPEG");
});

test("a file cut off at any point is refused", async () => {
  const photo = await cameraJpeg({ width: 8, height: 8 });
  for (let length = 0; length < photo.length; length++) {
    expect(() => plainJpeg(photo.subarray(0, length))).toThrow("isn't a JPEG");
  }
});

test("a small file with a huge picture is refused", async () => {
  const photo = await cameraJpeg({ width: 5000, height: 8 });
  expect(() => plainJpeg(photo)).toThrow("too large");
});

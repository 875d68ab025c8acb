import { reportPhoto } from "@/functions/reports/photos";
import { cameraJpeg, EXIF_OWNER } from "../support/photos";
import { file, stored, voteTimes } from "../support/reportFunctions";

async function fileWithPhoto() {
  return (await file({ photo: (await cameraJpeg()).toString("base64") })).reportId;
}

function requestPhoto(id) {
  return new Promise((resolve) => {
    const response = {
      on: () => response,
      set: () => response,
      type: (type) => ({ send: (body) => resolve({ type, body }) }),
      sendStatus: (status) => resolve({ status }),
    };
    reportPhoto({ query: { id }, headers: {} }, response);
  });
}

test("a live report's photo is served without its EXIF data", async () => {
  const { type, body } = await requestPhoto(await fileWithPhoto());
  expect(type).toBe("image/jpeg");
  expect(body.includes(EXIF_OWNER)).toBe(false);
});

test.each(["flag", "gone"])("a photo is not served after three %s votes", async (vote) => {
  const reportId = await fileWithPhoto();
  await voteTimes(3, vote, reportId);
  expect(await requestPhoto(reportId)).toEqual({ status: 404 });
});

test("an id that is a path finds no photo", async () => {
  expect(await requestPhoto("../users/someone")).toEqual({ status: 404 });
});

test.each([
  ["isn't a JPEG", Buffer.from("<svg></svg>")],
  ["is too large", Buffer.alloc(300_001)],
])("a report is refused when its photo %s", async (reason, bytes) => {
  await expect(file({ photo: bytes.toString("base64") })).rejects.toThrow(reason);
  expect(await stored("reports")).toEqual([]);
});

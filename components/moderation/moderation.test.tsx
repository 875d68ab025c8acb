import { fireEvent, screen } from "@testing-library/react-native";
import CrimeStatisticsScreen from "@/app/(account)/crime-statistics";
import FlaggedReportScreen from "@/app/(account)/flagged-report";
import ModerationScreen from "@/app/(account)/moderation";
import { MAX_FILE_BYTES } from "@/core/crime/fileLimit";
import { Refusal } from "@/core/refusal";
import { signInAs } from "@/tests/support/accounts";
import { renderScreen, settle } from "@/tests/support/renderScreen";
import { aReport } from "@/tests/support/reports";

const UNREACHABLE = new Refusal("unavailable", "Can't reach Ompad.");
const FILE = { name: "crime.csv", size: 100, text: async () => "Station" };
const PENDING = { preview: { period: "2025", stationsMatched: 63, precincts: [], cautions: [] } };

const failOnceThenGive = (reply) =>
  jest.fn().mockRejectedValueOnce(UNREACHABLE).mockResolvedValue(reply);

async function openModeration(moderation, { as = "moderator", files = [FILE] } = {}) {
  await signInAs(as);
  await renderScreen(ModerationScreen, {
    services: {
      moderation: { listQueue: async () => [], ...moderation },
      csvPicker: { pick: async () => files.shift() ?? null },
    },
    otherRoutes: {
      "crime-statistics": CrimeStatisticsScreen,
      "flagged-report": FlaggedReportScreen,
    },
  });
}

async function press(...labels) {
  for (const label of labels) {
    fireEvent.press(await screen.findByText(label));
    await settle(1);
  }
}

describe("the queue", () => {
  test("is closed to a driver who follows a link", async () => {
    await openModeration({}, { as: "premium" });
    expect(screen.getByText("For moderators only")).toBeVisible();
  });

  test("can be retried when it fails to load", async () => {
    await openModeration({ listQueue: failOnceThenGive([]) });
    await press("Retry");
    expect(screen.getByText("Nothing to review")).toBeVisible();
  });

  test("keeps a report open, with the reason, when a ruling fails", async () => {
    const queue = [aReport({ status: "hidden", flags: 3 })];
    await openModeration({ listQueue: async () => queue, rule: failOnceThenGive() });
    await press(/^Incident/, "Restore");
    expect(screen.getByRole("alert")).toHaveTextContent(UNREACHABLE.message);
    expect(screen.getByRole("button", { name: "Restore" })).toBeEnabled();
  });
});

describe("the import", () => {
  test("refuses a file past the limit without reading it", async () => {
    const file = { ...FILE, size: MAX_FILE_BYTES + 1, text: jest.fn() };
    await openModeration({}, { files: [file] });
    await press("Crime statistics", "Choose a file");
    expect(screen.getByText(/larger than 20 MB/)).toBeVisible();
    expect(file.text).not.toHaveBeenCalled();
  });

  test("retries a failed upload without picking the file again", async () => {
    await openModeration({ previewImport: failOnceThenGive(PENDING) });
    await press("Crime statistics", "Choose a file", "Retry");
    expect(screen.getByText("63 stations matched")).toBeVisible();
  });

  test("keeps its preview when the moderator backs out of the picker", async () => {
    await openModeration({ previewImport: async () => PENDING });
    await press("Crime statistics", "Choose a file", "Choose another file");
    expect(screen.getByText("63 stations matched")).toBeVisible();
  });

  test("can be confirmed again after a failure", async () => {
    await openModeration({ previewImport: async () => PENDING, confirmImport: failOnceThenGive() });
    await press("Crime statistics", "Choose a file", "Confirm import", "Confirm import");
    expect(screen.getByText("Risk zones updated")).toBeVisible();
  });
});

import { act, fireEvent, screen } from "@testing-library/react-native";
import { Switch } from "react-native";
import { AlertsRow } from "@/components/alerts/AlertsRow";
import { MetroMap } from "@/components/map/MetroMap";
import { boundsAround } from "@/core/geo/bounds";
import { Refusal } from "@/core/refusal";
import { MINUTE_MS } from "@/core/time";
import { useReportCacheSync } from "@/hooks/reports/useReportCacheSync";
import { clearUserStores } from "@/store/persisted";
import { clearReportCache, useReportCacheStore } from "@/store/reportCacheStore";
import { closeReportSheets, startDraft } from "@/store/reportSheetStore";
import { signInAs } from "@/tests/support/accounts";
import { renderScreen, settle, showMap } from "@/tests/support/renderScreen";
import { aReport, SPOT } from "@/tests/support/reports";
import { quietReports } from "@/tests/support/reportServices";
import { ReportSheets } from "./ReportSheets";

const CAMERA = { kind: "fit", bounds: boundsAround(SPOT, 500) };
const REGION = { longitude: SPOT[0], latitude: SPOT[1], longitudeDelta: 0.01, latitudeDelta: 0.01 };

beforeEach(async () => {
  closeReportSheets();
  clearReportCache();
  await clearUserStores();
});

async function openMap({ pinned = [], ...service }) {
  await signInAs("free");
  const watchCells = (_cells, _most, { onReports }) => onReports(pinned);
  const services = { reports: { ...quietReports, watchCells, ...service } };
  const Map = () => (
    <>
      <MetroMap camera={CAMERA} />
      <ReportSheets />
    </>
  );
  await renderScreen(Map, { services });
  fireEvent(await showMap(), "regionChangeComplete", { nativeEvent: { region: REGION } });
  await settle();
}

async function press(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.queryByLabelText(label) ?? screen.getByText(label));
    await settle(1);
  }
}

async function writePothole(service = {}) {
  await openMap(service);
  act(() => startDraft(SPOT));
  await press("Pothole");
  fireEvent.changeText(screen.getByLabelText("Note (optional)"), "Left lane");
}

test("a pin vanishes at its expiry without a word from the server", async () => {
  await openMap({ pinned: [aReport({ expiresAt: Date.now() + 10 * MINUTE_MS })] });
  expect(screen.getByLabelText("Incident")).toBeOnTheScreen();
  await settle(11 * MINUTE_MS);
  expect(screen.queryByLabelText("Incident")).toBeNull();
});

test("a refused report says why and keeps its note", async () => {
  await writePothole({ file: () => Promise.reject(new Refusal("limitReached", "Ten an hour.")) });
  await press("Send report");
  expect(screen.getByText("Ten an hour.")).toBeVisible();
  expect(screen.getByDisplayValue("Left lane")).toBeVisible();
});

test("a report whose request times out is saved, and shows as waiting", async () => {
  await writePothole({ file: () => Promise.reject(new Refusal("timedOut", "Too long.")) });
  await press("Send report");
  expect(screen.getByLabelText("Pothole, waiting to be sent")).toBeOnTheScreen();
});

test("closing the sheet asks before it loses a note", async () => {
  await writePothole();
  await press("Close", "Keep editing");
  expect(screen.getByDisplayValue("Left lane")).toBeVisible();
});

test("an author is offered no votes on their own report", async () => {
  await openMap({
    pinned: [aReport()],
    readInvolvement: async () => ({ isAuthor: true, vote: null }),
  });
  await press("Incident");
  expect(screen.getByText("Delete report")).toBeVisible();
  expect(screen.queryByText("Still there")).toBeNull();
});

test("a driver can flag another's report", async () => {
  const [report, vote] = [aReport(), jest.fn()];
  await openMap({
    pinned: [report],
    vote,
    readInvolvement: async () => ({ isAuthor: false, vote: null }),
  });
  await press("Incident", "Flag as false or abusive");
  expect(vote).toHaveBeenCalledWith(report.id, "flag");
  expect(screen.getByText("You flagged this report")).toBeVisible();
});

test("refused permission leaves alerts off and says so", async () => {
  await signInAs("premium");
  await renderScreen(AlertsRow, { services: { push: { register: async () => null } } });
  fireEvent(screen.getByLabelText("Incident alerts"), "valueChange", true);
  await settle(1);
  expect(screen.UNSAFE_getByType(Switch).props.value).toBe(false);
  expect(screen.getByText("Alerts are off")).toBeVisible();
});

test("the offline copy of the reports listens again after its listener fails", async () => {
  const watchIn = jest.fn(quietReports.watchIn);
  const Syncing = () => useReportCacheSync(true);
  await renderScreen(Syncing, { services: { reports: { watchIn } } });
  act(() => watchIn.mock.calls[0][1].onError(new Refusal("unavailable", "Can't reach Ompad.")));
  await settle(MINUTE_MS);
  watchIn.mock.calls[1][1].onReports([aReport()]);
  expect(useReportCacheStore.getState().reports).toHaveLength(1);
});

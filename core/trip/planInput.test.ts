import { circle } from "@/tests/support/roads";
import { DRAFT_ZONE_ID } from "../api/routing";
import { toPlanInput } from "./planInput";

const shape = circle([0, 0], 100);
const zone = (id, enabled = true) => ({ id, name: id, shape, enabled, createdAt: 0 });

function avoidedIds(request, zones) {
  return toPlanInput({ ignoredZoneIds: [], ...request }, zones, []).avoidZones.map(({ id }) => id);
}

test("a disabled zone is not avoided", () => {
  expect(avoidedIds({}, [zone("on"), zone("off", false)])).toEqual(["on"]);
});

test("a zone ignored for the trip is not avoided", () => {
  expect(avoidedIds({ ignoredZoneIds: ["a"] }, [zone("a"), zone("b")])).toEqual(["b"]);
});

test("a draft is avoided along with the saved zones", () => {
  expect(avoidedIds({ draftZone: shape }, [zone("a")])).toEqual(["a", DRAFT_ZONE_ID]);
});

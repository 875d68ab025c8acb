import { logger } from "firebase-functions";
import { deleteAccount } from "@/core/api/account";
import { fileReport } from "@/core/api/reports";
import { viewShare } from "@/core/api/sharing";
import { COLLECTIONS } from "@/core/documents";
import { ERASERS } from "@/functions/account/erasers";
import { auth, collection, firestore } from "@/functions/platform/firebase";
import { documentsMentioning } from "../support/accountTraces";
import { busyDriver, call, functions } from "../support/busyDriver";
import { driver } from "../support/functions";
import { newReport } from "../support/reports";
import { saveFavouriteAndTrip } from "../support/savedDocuments";

const remove = (caller, confirmation = "DELETE") => call(deleteAccount, { confirmation }, caller);
const tracesOf = ({ uid, token }) => documentsMentioning(firestore, [uid, token.email]);
const runTrigger = ({ uid }) => functions.sweepDeletedAccount.run({ params: { userId: uid } });
const isEmpty = async (name) => (await collection(name).get()).empty;
const readReport = async (id) => (await collection("reports").doc(id).get()).data();

afterEach(() => jest.restoreAllMocks());

test("the busy driver of these tests leaves something in every collection that users fill", async () => {
  await busyDriver();
  const filled = (await firestore.listCollections()).map(({ id }) => id);
  const personal = COLLECTIONS.filter((name) => ERASERS[name] !== "holds nothing of a user's");
  expect(personal.filter((name) => !filled.includes(name))).toEqual(["deletions"]);
});

test("a scan of the whole database finds neither a deleted driver's id nor their address", async () => {
  const { caller } = await busyDriver();
  await remove(caller);
  expect(await tracesOf(caller)).toEqual([]);
});

test("codes and photos, which don't name their owner, go too", async () => {
  await remove((await busyDriver()).caller);
  expect([await isEmpty("signInCodes"), await isEmpty("reportPhotos")]).toEqual([true, true]);
});

test("only the reports that another driver confirmed stay on the map", async () => {
  const { caller, confirmedId, unconfirmedId } = await busyDriver();
  await remove(caller);
  expect(await readReport(confirmedId)).toMatchObject({ status: "active" });
  expect(await readReport(unconfirmedId)).toMatchObject({ status: "removed", note: "" });
});

test("a share ends at once", async () => {
  const { caller, shareToken: token } = await busyDriver();
  await remove(caller);
  expect(await call(viewShare, { token })).toEqual(await call(viewShare, { token: "unknown" }));
});

test("the login is deleted", async () => {
  const caller = await driver();
  await auth.createUser({ uid: caller.uid, email: caller.token.email });
  await remove(caller);
  await expect(auth.getUser(caller.uid)).rejects.toMatchObject({ code: "auth/user-not-found" });
});

test("another driver's data is left alone", async () => {
  const other = await driver("premium");
  await saveFavouriteAndTrip(firestore, other.uid);
  await remove(await driver("premium"));
  expect(await tracesOf(other)).toHaveLength(4);
});

test("more trips than one batch holds are all deleted", async () => {
  const caller = await driver("premium");
  const batch = firestore.batch();
  for (let i = 0; i < 450; i++) batch.set(collection("trips").doc(), { userId: caller.uid });
  await batch.commit();
  await remove(caller);
  expect(await isEmpty("trips")).toBe(true);
});

test("a deletion that is cut off is finished by its trigger", async () => {
  const caller = await driver("premium");
  await saveFavouriteAndTrip(firestore, caller.uid);
  jest.spyOn(ERASERS, "trips").mockRejectedValueOnce(new Error("cut off"));
  jest.spyOn(logger, "warn").mockImplementation(() => {});
  await remove(caller);

  await runTrigger(caller);

  expect(await tracesOf(caller)).toEqual([]);
});

test("a write that was already under way is swept up afterwards", async () => {
  const caller = await driver("premium");
  await remove(caller);
  await saveFavouriteAndTrip(firestore, caller.uid);
  await runTrigger(caller);
  expect(await tracesOf(caller)).toEqual([]);
});

test("a token still held by another phone can write nothing back", async () => {
  const caller = await driver();
  await remove(caller);
  await expect(call(fileReport, newReport(), caller)).rejects.toThrow("sign in");
});

test("nothing is deleted unless DELETE was typed", async () => {
  await expect(remove(await driver(), "delete")).rejects.toThrow("Type DELETE");
  expect(await isEmpty("users")).toBe(false);
});

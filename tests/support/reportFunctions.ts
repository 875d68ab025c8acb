import { fileReport, voteOnReport } from "@/core/api/reports";
import { fromDocument } from "@/core/documents";
import { collection } from "@/functions/platform/firebase";
import { reportFunctions } from "@/functions/reports";
import { callerOf, driver, metro } from "./functions";
import { newReport } from "./reports";

/** Another instance of the functions, as there are several in production. */
export const newInstance = () => callerOf(reportFunctions(metro));

export const call = newInstance();

/** Files a report, by default as a new driver. */
export async function file(fields = {}, author = undefined) {
  author ??= await driver();
  return { ...(await call(fileReport, newReport(fields), author)), author };
}

/** Has that many new drivers cast the same vote. */
export async function voteTimes(times, vote, reportId) {
  for (let i = 0; i < times; i++) await call(voteOnReport, { reportId, vote }, await driver());
}

export async function stored(name) {
  return (await collection(name).get()).docs.map(fromDocument);
}

import { startShare, stopShare, updateShare, viewShare } from "@/core/api/sharing";
import { SHARE_FUNCTIONS } from "@/core/sharing/view";
import { callable, type FunctionSet } from "../platform/callable";
import { anyone, premiumDrivers, signedIn } from "../platform/callers";
import { beginShare, finishShare, recordUpdate } from "./driver";
import { sharePage } from "./page";
import { readView } from "./viewer";

export function sharingFunctions(): FunctionSet {
  return {
    ...callable(startShare, { allow: premiumDrivers, handle: beginShare }),
    // A lapsed driver's update is what ends their share, so it is let in.
    ...callable(updateShare, { allow: signedIn, handle: recordUpdate }),
    ...callable(stopShare, { allow: signedIn, handle: finishShare }),
    ...callable(viewShare, { allow: anyone, handle: readView }),
    [SHARE_FUNCTIONS.page]: sharePage,
  };
}

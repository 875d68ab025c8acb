import { hazardsOn } from "@/core/guidance/hazards";
import type { Track } from "@/core/guidance/track";
import { isLive } from "@/core/reports/lifetime";
import type { Report } from "@/core/reports/types";
import { MINUTE_MS } from "@/core/time";
import type { Unsubscribe } from "@/services/backend";
import type { ReportService } from "@/services/reports";
import { onGuidance, updateGuidance } from "@/store/driveStore";
import { showToast } from "@/store/toastStore";

/** Keeps the route's hazards in step with live reports. Offline, those last heard of stay. */
export function watchHazards(service: ReportService): Unsubscribe {
  let watched: Track | undefined;
  let stopWatching: Unsubscribe | undefined;
  let reports: Report[] = [];
  let firstExpiryAt = Infinity;
  let retryAt = Infinity;

  function show(latest: Report[]): void {
    reports = latest.filter((report) => isLive(report, Date.now()));
    firstExpiryAt = reports.reduce((first, { expiresAt }) => Math.min(first, expiresAt), Infinity);
    updateGuidance((guidance) => ({ ...guidance, hazards: hazardsOn(guidance.track, reports) }));
  }

  function watch(track: Track): void {
    stopWatching?.();
    watched = track;
    firstExpiryAt = retryAt = Infinity;
    stopWatching = service.watchAlong(track.line, {
      onReports: show,
      onError() {
        retryAt = Date.now() + MINUTE_MS;
        showToast("Can't check for new reports on this route.");
      },
    });
  }

  const stop = onGuidance(({ guidance: { track } }) => {
    if (track !== watched || Date.now() >= retryAt) watch(track);
    else if (Date.now() >= firstExpiryAt) show(reports);
  });

  return () => {
    stop();
    stopWatching?.();
  };
}

import { useEffect, useRef } from "react";
import { hazardsOn } from "@/core/guidance/hazards";
import { trackOf } from "@/core/guidance/track";
import { isLive } from "@/core/reports/lifetime";
import type { Route } from "@/core/routing/types";
import { useServices } from "@/providers/services";
import { showToast } from "@/store/toastStore";

/** Plans again when something is reported on the route, so that its card stays true. */
export function useReplanOnNews(route: Route | undefined, replan: () => unknown): void {
  const { reports } = useServices();
  // Each report asks once, in case the planner finds it to be on another road.
  const heardOf = useRef(new Set<string>());

  useEffect(() => {
    if (!route) return;
    const track = trackOf(route.line);
    const isNews = ({ id }: { id: string }): boolean =>
      !heardOf.current.has(id) && !route.hazards.some((hazard) => hazard.id === id);

    return reports.watchAlong(route.line, {
      onReports(nearby) {
        const live = nearby.filter((report) => isLive(report, Date.now()));
        const news = hazardsOn(track, live.filter(isNews));
        news.forEach(({ id }) => heardOf.current.add(id));
        if (news.length > 0) replan();
      },
      onError: () => showToast("Can't check for new reports on this route."),
    });
  }, [reports, route, replan]);
}

import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "@/providers/services";
import { setManifest } from "@/store/metroStore";

/** Keeps the phone's copy of the coverage outline current. */
export function useMetroSync(): void {
  const { routing } = useServices();
  const { data } = useQuery({ queryKey: ["metro"], queryFn: routing.describeMetro, retry: true });
  useEffect(() => {
    if (data) setManifest(data);
  }, [data]);
}

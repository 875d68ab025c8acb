import { useRouter } from "expo-router";
import type { Place } from "@/core/places/types";
import { setTripEnds } from "@/store/tripStore";

/** Goes back to the Map tab from anywhere. It shows Route options while a trip is open. */
export function useShowMap(): () => void {
  const router = useRouter();
  return () => (router.canDismiss() ? router.dismissTo("/map") : router.navigate("/map"));
}

export function useRouteTo(): (destination: Place) => void {
  const showMap = useShowMap();
  return (destination) => {
    setTripEnds({ destination });
    showMap();
  };
}

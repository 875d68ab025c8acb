import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { usePreferencesStore } from "@/store/preferencesStore";

export default function Start(): ReactElement {
  const isWelcomed = usePreferencesStore((state) => state.isWelcomed);
  return <Redirect href={isWelcomed ? "/map" : "/welcome"} />;
}

import { useMutation } from "@tanstack/react-query";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useState } from "react";
import type { ZoneShape } from "@/core/zones/schemas";
import type { AvoidZone } from "@/core/zones/types";
import { useGate } from "@/hooks/account/useGate";
import { useZoneStore } from "@/store/zoneStore";
import { useZoneActions } from "./useZoneActions";

export interface ZoneSaving {
  /** Missing for a new zone. */
  savedZone?: AvoidZone;
  isNaming: boolean;
  isSaving: boolean;
  isSaved: boolean;
  /** Why the shape now drawn wasn't saved. */
  error: Error | null;
  /** Saves, after asking a new zone's name. */
  begin(): void;
  saveAs(name: string): void;
  stopNaming(): void;
}

export function useZoneSave(id: string, shape: ZoneShape | null): ZoneSaving {
  const { requirePremium } = useGate();
  const savedZone = useZoneStore(({ zones }) => zones.find((zone) => zone.id === id));
  const [isNaming, setNaming] = useState(false);
  const saving = useMutation({
    mutationFn: useZoneActions().save,
    onSuccess() {
      setNaming(false);
      void notificationAsync(NotificationFeedbackType.Success);
    },
    onError: () => void notificationAsync(NotificationFeedbackType.Error),
  });

  const saveAs = (name: string): void => {
    if (shape) requirePremium("zones", () => saving.mutate({ id, name, shape }));
  };
  // The driver may have drawn on while the save was under way.
  const isAboutThisShape = saving.variables?.shape === shape;
  return {
    savedZone,
    isNaming,
    isSaving: saving.isPending,
    isSaved: saving.isSuccess && isAboutThisShape,
    error: isAboutThisShape ? saving.error : null,
    begin: () => (savedZone ? saveAs(savedZone.name) : setNaming(true)),
    saveAs,
    stopNaming: () => setNaming(false),
  };
}

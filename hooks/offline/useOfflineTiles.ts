import { useMemo } from "react";
import { useColorScheme } from "react-native";
import { STREET_ZOOM, tileFolder } from "@/core/pack/tiles";
import type { OfflineTiles } from "@/providers/map";
import { useServices } from "@/providers/services";
import { folderOf } from "@/services/offline/packFolders";
import { usePackInUse } from "./usePackInUse";

export function useOfflineTiles(): OfflineTiles | null {
  const { files } = useServices();
  const manifest = usePackInUse();
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  return useMemo(() => {
    if (!manifest) return null;
    return {
      folder: files.uriOf(`${folderOf(manifest)}/${tileFolder(scheme)}`),
      maxZoom: STREET_ZOOM,
    };
  }, [files, manifest, scheme]);
}

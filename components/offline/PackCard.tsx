import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { METRO } from "@/core/metro/metro";
import { PACK_FORMAT, sizeOf } from "@/core/pack/manifest";
import type { OfflinePack } from "@/hooks/offline/useOfflinePack";
import { formatSize } from "@/lib/formatSize";
import { DownloadProgress } from "./DownloadProgress";

interface Props {
  pack: OfflinePack;
}

export function PackCard({ pack }: Props): ReactElement {
  const isReady = pack.installed?.manifest.format === PACK_FORMAT;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile
          icon={isReady ? "checkmark-circle" : "map"}
          tone={isReady ? "success" : "accent"}
          shape="tile"
        />
        <View style={styles.fill}>
          <Text variant="subheading">{METRO.name} metro</Text>
          <Text aria-live="polite" variant="caption" ink="muted">
            {isReady ? "Ready to use offline" : describeOffer(pack)}
          </Text>
        </View>
      </View>
      {pack.progress && <DownloadProgress {...pack.progress} isRunning={Boolean(pack.cancel)} />}
      <PackButtons pack={pack} />
      {pack.cancel && <KeepAwake />}
    </Card>
  );
}

/** A phone that locks itself would pause the download. */
function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function describeOffer({ installed, offered }: OfflinePack): string {
  if (installed) return "Needs an update before it can be used";
  if (offered === null) return "Still being prepared. It will be ready in a few minutes.";
  return offered
    ? `Takes ${formatSize(sizeOf(offered.parts, "storedBytes"))} on your phone`
    : "Not downloaded";
}

function PackButtons({ pack }: Props): ReactElement | null {
  const { installed, offered, canDownload } = pack;
  if (pack.cancel) return <Button label="Cancel" kind="tinted" onPress={pack.cancel} />;
  if (pack.progress) {
    return (
      <View style={styles.row}>
        <Button label="Discard" kind="tinted" onPress={pack.discard} style={styles.fill} />
        <Button
          label="Resume"
          isDisabled={!canDownload}
          onPress={pack.download}
          style={styles.fill}
        />
      </View>
    );
  }
  if (installed && !pack.hasUpdate) return null;

  const verb = installed ? "Update" : "Download";
  return (
    <Button
      label={offered ? `${verb} (${formatSize(sizeOf(offered.parts, "bytes"))})` : verb}
      icon="cloud-download"
      isBusy={canDownload && !offered && !pack.error}
      isDisabled={!canDownload || !offered}
      onPress={pack.download}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, padding: 16 },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  fill: { flex: 1 },
});

import { useMutation } from "@tanstack/react-query";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { useServices } from "@/providers/services";
import type { PhotoSource } from "@/services/photos";

export const PHOTO_PICKING = ["pickPhoto"];

const SOURCES = [
  { source: "camera", label: "Take photo", icon: "camera-outline" },
  { source: "library", label: "Choose photo", icon: "image-outline" },
] as const;

interface Props {
  photo: string | null;
  onChange: (photo: string | null) => void;
}

export function PhotoField({ photo, onChange }: Props): ReactElement {
  const { photos } = useServices();
  const picking = useMutation({
    mutationKey: PHOTO_PICKING,
    mutationFn: (source: PhotoSource) => photos.pick(source),
    onSuccess: (picked) => onChange(picked),
  });

  if (photo !== null) {
    return (
      <Card>
        <Row
          leading={
            <Image
              source={`data:image/jpeg;base64,${photo}`}
              cachePolicy="none"
              style={styles.thumbnail}
            />
          }
          label="Photo added"
          detail="Other drivers will see it"
          trailing={
            <IconButton
              label="Remove photo"
              icon="trash-outline"
              ink="danger"
              onPress={() => onChange(null)}
            />
          }
        />
      </Card>
    );
  }
  return (
    <>
      <View style={styles.buttons}>
        {SOURCES.map(({ source, ...look }) => (
          <Button
            key={source}
            {...look}
            kind="tinted"
            size="small"
            isBusy={picking.isPending && picking.variables === source}
            isDisabled={picking.isPending}
            onPress={() => picking.mutate(source)}
            style={styles.button}
          />
        ))}
      </View>
      <ErrorBanner error={picking.error} />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: 10 },
  buttons: { flexDirection: "row", gap: 8 },
  button: { flex: 1 },
});

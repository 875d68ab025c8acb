import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Touchable } from "@/components/ui/Touchable";
import { useColors } from "@/hooks/useColors";
import { RADIUS } from "@/lib/theme";

const STRIP_ASPECT_RATIO = 2.2;

/** A strip of the photo, which a tap opens out to the whole. */
export function ReportPhoto({ uri }: { uri: string }): ReactElement {
  const backgroundColor = useColors().fill;
  const [wholeAspectRatio, setWholeAspectRatio] = useState(STRIP_ASPECT_RATIO);
  const [isWhole, setWhole] = useState(false);
  const [hasFailed, setFailed] = useState(false);

  if (hasFailed) {
    const retry = { label: "Retry", onPress: (): void => setFailed(false) };
    return (
      <Banner
        icon="image-outline"
        tone="muted"
        title="The photo couldn't be loaded"
        action={retry}
      />
    );
  }
  return (
    <Touchable aria-label="Photo" aria-expanded={isWhole} onPress={() => setWhole(!isWhole)}>
      <Image
        source={uri}
        cachePolicy="none"
        onLoad={({ source }) => setWholeAspectRatio(source.width / source.height)}
        onError={() => setFailed(true)}
        style={[
          styles.photo,
          { backgroundColor, aspectRatio: isWhole ? wholeAspectRatio : STRIP_ASPECT_RATIO },
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { width: "100%", borderRadius: RADIUS.list },
});

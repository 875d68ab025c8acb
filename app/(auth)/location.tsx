import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Pitch } from "@/components/welcome/Pitch";
import { useAllowLocation } from "@/hooks/useAllowLocation";
import { setPreference } from "@/store/preferencesStore";

function openMap(): void {
  setPreference("isWelcomed", true);
  router.replace("/map");
}

export default function LocationScreen(): ReactElement {
  const allowLocation = useAllowLocation();
  const footer = (
    <>
      <Button label="Allow location" onPress={() => allowLocation().then(openMap)} />
      <Button label="Not now, I'll type my start" kind="plain" size="small" onPress={openMap} />
    </>
  );
  return (
    <Screen kind="bare" footer={footer}>
      <Pitch
        icon="navigate"
        title="Start from here"
        detail="While you use the app, your location starts your routes and guides you turn by turn."
      />
      <Section>
        <Row
          icon="speedometer-outline"
          label="Your speed helps others"
          detail="When you navigate signed in, your speed on main roads feeds live traffic. It is stored without your identity, and never from a trip's first or last 500 m. You can turn this off in Settings."
        />
      </Section>
    </Screen>
  );
}

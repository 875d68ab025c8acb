import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EndsCard } from "@/components/search/EndsCard";
import { PlaceResults } from "@/components/search/PlaceResults";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { useTripDraft, YOUR_LOCATION } from "@/hooks/search/useTripDraft";

export default function SearchScreen(): ReactElement {
  const { field } = useLocalSearchParams();
  const draft = useTripDraft(field === "from" ? "from" : "to");
  const offersOwnPosition = draft.field === "from" && draft.hasPosition && !draft.typed;

  return (
    <Screen
      kind="bare"
      scrolls={false}
      footer={draft.isReady && <Button label="Show routes" onPress={draft.showRoutes} />}
    >
      <EndsCard draft={draft} />
      <PlaceResults typed={draft.typed ?? ""} onPick={draft.pick} hasStars>
        {offersOwnPosition && (
          <Section>
            <Row
              leading={<IconTile icon="locate" />}
              label={YOUR_LOCATION}
              onPress={() => draft.pick(null)}
            />
          </Section>
        )}
      </PlaceResults>
    </Screen>
  );
}

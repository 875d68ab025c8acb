import { router } from "expo-router";
import type { ReactElement } from "react";
import { ModeratorsOnly } from "@/components/moderation/ModeratorsOnly";
import { QueueList } from "@/components/moderation/QueueList";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";

export default function ModerationScreen(): ReactElement {
  return (
    <ModeratorsOnly>
      <Screen title="Moderation">
        <Section>
          <Row
            leading={<IconTile icon="stats-chart" />}
            label="Crime statistics"
            detail="Import new police figures"
            onPress={() => router.push("/crime-statistics")}
          />
        </Section>
        <QueueList />
      </Screen>
    </ModeratorsOnly>
  );
}

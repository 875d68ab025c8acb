import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";

export function PackContents(): ReactElement {
  return (
    <Section
      title="Works without a connection"
      footnote="Use Wi-Fi if you can, and keep Ompad open until the download finishes."
    >
      <Row icon="map-outline" label="Street map" detail="The whole metro, with street names" />
      <Row icon="search-outline" label="Search" detail="Suburbs, streets and places" />
      <Row
        icon="navigate-outline"
        label="Routes and rerouting"
        detail="Around the zones and reports last saved on your phone"
      />
    </Section>
  );
}

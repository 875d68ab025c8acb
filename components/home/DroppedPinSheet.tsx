import type { ReactElement } from "react";
import { FavouriteRow } from "@/components/favourites/FavouriteRow";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import type { LngLat } from "@/core/geo/types";
import { useStartReport } from "@/hooks/reports/useStartReport";
import { usePinPlace } from "@/hooks/search/usePinPlace";
import { useAvoidArea } from "@/hooks/zones/useAvoidArea";
import { setTripEnds } from "@/store/tripStore";

interface Props {
  at: LngLat;
  onClose: () => void;
}

export function DroppedPinSheet({ at, onClose }: Props): ReactElement {
  const place = usePinPlace(at);
  const avoidArea = useAvoidArea();
  const startReport = useStartReport();
  const closeAnd = (action: () => void) => (): void => {
    onClose();
    action();
  };
  return (
    <Sheet
      title={place.name}
      subtitle={place.address}
      leading={<IconTile icon="location" shape="tile" />}
      onClose={onClose}
      isOverMap
    >
      <Button
        label="Route here"
        icon="navigate"
        onPress={closeAnd(() => setTripEnds({ destination: place }))}
      />
      <Section>
        <Row
          icon="shapes-outline"
          label="Avoid this area"
          onPress={closeAnd(() => avoidArea(at))}
        />
        <Row
          icon="warning-outline"
          label="Report something here"
          onPress={closeAnd(() => startReport(at))}
        />
        <FavouriteRow place={place} />
      </Section>
    </Sheet>
  );
}

import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import type { Place } from "@/core/places/types";
import { useFavouriteToggle } from "@/hooks/favourites/useFavouriteToggle";

export function FavouriteRow({ place }: { place: Place }): ReactElement {
  const { isFavourite, toggle } = useFavouriteToggle(place);
  return (
    <Row
      icon={isFavourite ? "star" : "star-outline"}
      label={isFavourite ? "Remove from favourites" : "Add to favourites"}
      onPress={toggle}
    />
  );
}

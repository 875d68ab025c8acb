import type { ReactElement } from "react";
import { IconButton } from "@/components/ui/IconButton";
import type { Place } from "@/core/places/types";
import { useFavouriteToggle } from "@/hooks/favourites/useFavouriteToggle";

export function FavouriteButton({ place }: { place: Place }): ReactElement {
  const { isFavourite, toggle } = useFavouriteToggle(place);
  return (
    <IconButton
      label={
        isFavourite ? `Remove ${place.name} from favourites` : `Add ${place.name} to favourites`
      }
      icon={isFavourite ? "star" : "star-outline"}
      ink={isFavourite ? "accent" : "muted"}
      onPress={toggle}
    />
  );
}

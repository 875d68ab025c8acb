import { useState, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { PlaceRow } from "@/components/search/PlaceRow";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { MAX_TEXT_SCALE } from "@/components/ui/Text";
import { toPlace, withMoved, type Favourite } from "@/core/places/favourites";
import { useFavouriteActions } from "@/hooks/favourites/useFavouriteActions";
import { useRouteTo } from "@/hooks/route/useRouteTo";
import { TYPE } from "@/lib/theme";
import { DraggableRow } from "./DraggableRow";

const TEXT_HEIGHT = TYPE.body.lineHeight + TYPE.caption.lineHeight;
const ROW_PADDING = 24;

interface Props {
  favourites: Favourite[];
  onEdit: (favourite: Favourite) => void;
}

export function SortableFavourites({ favourites, onEdit }: Props): ReactElement {
  const routeTo = useRouteTo();
  const { move } = useFavouriteActions();
  const [held, setHeld] = useState<{ id: string; slot: number } | null>(null);

  const { fontScale } = useWindowDimensions();
  const rowHeight = ROW_PADDING + TEXT_HEIGHT * Math.min(fontScale, MAX_TEXT_SCALE);
  const idsOnScreen = (held ? withMoved(favourites, held.id, held.slot) : favourites).map(
    ({ id }) => id,
  );
  const hover = (id: string, slot: number | null): void => {
    if (slot !== held?.slot) setHeld(slot === null ? null : { id, slot });
  };

  return (
    <Card style={{ height: favourites.length * rowHeight }}>
      {favourites.map((favourite, index) => (
        <DraggableRow
          key={favourite.id}
          name={favourite.name}
          index={index}
          slot={idsOnScreen.indexOf(favourite.id)}
          lastSlot={favourites.length - 1}
          height={rowHeight}
          isHeld={held?.id === favourite.id}
          onHover={(slot) => hover(favourite.id, slot)}
          onMove={(slot) => move(favourite.id, slot)}
        >
          <PlaceRow
            place={toPlace(favourite)}
            icon="star"
            maxLines={1}
            onPress={() => routeTo(toPlace(favourite))}
          >
            <IconButton
              label={`Edit ${favourite.name}`}
              icon="ellipsis-horizontal"
              kind="filled"
              onPress={() => onEdit(favourite)}
            />
          </PlaceRow>
        </DraggableRow>
      ))}
    </Card>
  );
}

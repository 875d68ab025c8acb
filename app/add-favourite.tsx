import type { ReactElement } from "react";
import { PremiumWall } from "@/components/premium/PremiumWall";
import { PlacePicker } from "@/components/search/PlacePicker";
import { goBack, Screen } from "@/components/ui/Screen";
import type { Place } from "@/core/places/types";
import { useAccount } from "@/hooks/account/useAccount";
import { useFavouriteActions } from "@/hooks/favourites/useFavouriteActions";

export default function AddFavouriteScreen(): ReactElement {
  const { add } = useFavouriteActions();
  const isPremium = useAccount().membership === "premium";
  const addAndLeave = (place: Place): void => {
    void add(place);
    goBack();
  };
  return (
    <Screen title="Add a favourite" scrolls={!isPremium}>
      {isPremium ? <PlacePicker onPick={addAndLeave} /> : <PremiumWall feature="favourites" />}
    </Screen>
  );
}

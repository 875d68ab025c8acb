import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { LapsedBanner } from "@/components/premium/LapsedBanner";
import { PremiumWall } from "@/components/premium/PremiumWall";
import { PlaceRow } from "@/components/search/PlaceRow";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { Section } from "@/components/ui/Section";
import { toPlace, type Favourite } from "@/core/places/favourites";
import { useAccount } from "@/hooks/account/useAccount";
import { useRouteTo } from "@/hooks/route/useRouteTo";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { Action, Message } from "@/lib/message";
import { GUTTER } from "@/lib/theme";
import {
  retryFavouriteSync,
  useFavouriteStore,
  useFavouriteSyncStore,
} from "@/store/favouriteStore";
import { EditFavouriteSheet } from "./EditFavouriteSheet";
import { SortableFavourites } from "./SortableFavourites";

const ADD: Action = { label: "Add a favourite", onPress: () => router.push("/add-favourite") };
const OFFLINE: Message = { icon: "cloud-offline", tone: "warning", title: "No connection" };

/** The Favourites half of the Saved tab. Its scroll view is the kind that gives way to a drag. */
export function FavouriteList(): ReactElement {
  const { favourites } = useFavouriteStore();
  const { error } = useFavouriteSyncStore();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ErrorBanner error={error} onRetry={retryFavouriteSync} />
      {favourites.length > 0 ? <Favourites favourites={favourites} /> : !error && <NoFavourites />}
    </ScrollView>
  );
}

function Favourites({ favourites }: { favourites: Favourite[] }): ReactElement {
  const isPremium = useAccount().membership === "premium";
  const isOnline = useIsOnline();
  const [edited, setEdited] = useState<Favourite | null>(null);
  return (
    <>
      <LapsedBanner detail="You can drive to your favourites, but not change them." />
      {isPremium && !isOnline && (
        <Banner {...OFFLINE} detail="You can change favourites once you're back online." />
      )}
      {isPremium && isOnline ? (
        <>
          <SortableFavourites favourites={favourites} onEdit={setEdited} />
          <Button {...ADD} icon="add" kind="tinted" />
        </>
      ) : (
        <ReadOnlyFavourites favourites={favourites} />
      )}
      {edited && <EditFavouriteSheet favourite={edited} onClose={() => setEdited(null)} />}
    </>
  );
}

function ReadOnlyFavourites({ favourites }: { favourites: Favourite[] }): ReactElement {
  const routeTo = useRouteTo();
  return (
    <Section>
      {favourites.map((each) => (
        <PlaceRow
          key={each.id}
          place={toPlace(each)}
          icon="star"
          onPress={() => routeTo(toPlace(each))}
        />
      ))}
    </Section>
  );
}

function NoFavourites(): ReactElement {
  const { isLoaded } = useFavouriteStore();
  const { membership } = useAccount();
  const isOnline = useIsOnline();
  if (membership !== "premium") return <PremiumWall feature="favourites" />;
  if (!isOnline) {
    return <EmptyState {...OFFLINE} detail="Your favourites will load once you're back online." />;
  }
  if (!isLoaded) return <LoadingState label="Loading your favourites…" />;
  return (
    <EmptyState
      icon="star"
      title="No favourites yet"
      detail="Tap the star beside any place, or add your first one here."
      action={ADD}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 16, padding: GUTTER },
});

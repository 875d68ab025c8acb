import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { FavouriteButton } from "@/components/favourites/FavouriteButton";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import type { Place } from "@/core/places/types";
import { usePlaceSearch } from "@/hooks/search/usePlaceSearch";
import type { IconName } from "@/lib/message";
import { PLACE_ICONS } from "@/lib/placeIcons";
import { GUTTER, type Tone } from "@/lib/theme";
import { clearRecentPlaces } from "@/store/recentPlaceStore";
import { PlaceRow } from "./PlaceRow";
import { SearchStatus } from "./SearchStatus";

interface Props {
  typed: string;
  hasStars?: boolean;
  onPick: (place: Place) => void;
  /** Shown above the places. */
  children?: ReactNode;
}

/** The favourites, recent places and search results that fit what was typed. Fills its parent. */
export function PlaceResults({ typed, hasStars = false, onPick, children }: Props): ReactElement {
  const query = typed.trim();
  const search = usePlaceSearch(query);
  const { favourites, recents, found, near } = search;

  const row = ({ name, address, at }: Place, icon: IconName, tone?: Tone): ReactElement => {
    const place = { name, address, at };
    return (
      <PlaceRow
        key={`${name} ${at}`}
        {...{ place, icon, tone, query, near }}
        onPress={() => onPick(place)}
      >
        {hasStars && <FavouriteButton place={place} />}
      </PlaceRow>
    );
  };

  return (
    <ScrollView
      contentContainerStyle={styles.fill}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      <View testID="places" aria-busy={search.isSearching} style={[styles.fill, styles.content]}>
        {children}
        <SearchStatus query={query} search={search} />
        {favourites.length > 0 && (
          <Section title="Favourites">{favourites.map((place) => row(place, "bookmark"))}</Section>
        )}
        {recents.length > 0 && (
          <Section title="Recent">{recents.map((place) => row(place, "time", "muted"))}</Section>
        )}
        {recents.length > 0 && query === "" && (
          <Button
            label="Clear recent searches"
            kind="plain"
            size="small"
            onPress={clearRecentPlaces}
          />
        )}
        {found.length > 0 && (
          <Section title="Places">
            {found.map((place) => row(place, PLACE_ICONS[place.kind]))}
          </Section>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: { gap: 16, padding: GUTTER, paddingTop: 8 },
});

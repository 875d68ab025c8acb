import type { ReactElement } from "react";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { METRO } from "@/core/metro/metro";
import type { PlaceSearch } from "@/hooks/search/usePlaceSearch";
import { useIsOnline } from "@/hooks/useIsOnline";

interface Props {
  query: string;
  search: PlaceSearch;
}

/** Says why there are no results. Draws nothing while all is well and places are listed. */
export function SearchStatus({ query, search }: Props): ReactElement | null {
  const isOnline = useIsOnline();
  const { favourites, recents, found, error } = search;

  if (error && isOnline) return <ErrorBanner error={error} onRetry={search.retry} />;
  if (error) {
    return (
      <Banner
        icon="cloud-offline"
        tone="warning"
        title="No connection"
        detail="Searching needs a connection, or Premium's offline map."
      />
    );
  }
  if (favourites.length + recents.length + found.length > 0) return null;
  if (search.isSearching) return <LoadingState label="Searching…" />;
  if (query === "") {
    return (
      <EmptyState
        icon="search"
        title={`Search ${METRO.name}`}
        detail="Type a place, suburb, street or address."
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      tone="muted"
      title="No places found"
      detail="Try the street or the suburb, or press and hold the map to drop a pin."
    />
  );
}

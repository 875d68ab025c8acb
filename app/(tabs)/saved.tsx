import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FavouriteList } from "@/components/favourites/FavouriteList";
import { HistoryList } from "@/components/history/HistoryList";
import { Screen } from "@/components/ui/Screen";
import { Segmented } from "@/components/ui/Segmented";
import { GUTTER } from "@/lib/theme";

const LISTS = ["Favourites", "History"] as const;

export default function SavedScreen(): ReactElement {
  const [list, setList] = useState<(typeof LISTS)[number]>("Favourites");
  return (
    <Screen kind="tab" title="Saved" scrolls={false}>
      <View style={styles.switcher}>
        <Segmented options={LISTS} chosen={list} onChoose={setList} />
      </View>
      {list === "Favourites" ? <FavouriteList /> : <HistoryList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 4 },
});

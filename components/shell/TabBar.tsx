import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useColors } from "@/hooks/useColors";
import { RADIUS } from "@/lib/theme";

const TABS = [
  { route: "map", label: "Map", icon: "map" },
  { route: "zones", label: "Zones", icon: "shapes" },
  { route: "saved", label: "Saved", icon: "bookmark" },
  { route: "account", label: "Account", icon: "person-circle" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const look = { backgroundColor: colors.card, borderColor: colors.hairline };
  return (
    <View role="tablist" style={[styles.bar, look, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, label, icon }) => {
        const isActive = state.routes[state.index].name === route;
        const backgroundColor = isActive ? colors.accent : colors.card;
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <View style={[styles.pill, { backgroundColor }]}>
              <Icon
                name={isActive ? icon : `${icon}-outline`}
                ink={isActive ? "onTone" : "muted"}
              />
            </View>
            <Text variant="small" ink={isActive ? "text" : "muted"}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 6 },
  pill: { paddingHorizontal: 18, paddingVertical: 5, borderRadius: RADIUS.pill },
});

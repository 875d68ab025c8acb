import { Icon } from "@/components/ui/Icon";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { ToggleRow } from "@/components/ui/Toggle";
import { Touchable } from "@/components/ui/Touchable";
import { useColors } from "@/hooks/useColors";
import { FLOATING_SHADOW, GUTTER } from "@/lib/theme";
import { useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { StandIns } from "../standIns";
import { BillingControls } from "./BillingControls";
import { LocationControls } from "./LocationControls";
import { MailControls } from "./MailControls";
import { PushControls } from "./PushControls";

interface Props {
  standIns: StandIns;
  address: string;
  children: ReactNode;
}

/** The app, with the dev controls folded away behind a tab on its left edge. */
export function DevFrame({ standIns, address, children }: Props): ReactElement {
  const { billing, connection, location, push } = standIns;
  const colors = useColors();
  const [isOpen, setOpen] = useState(false);
  const { isCut } = connection.useStatus();
  return (
    <View style={styles.frame}>
      {children}
      <View style={styles.drawer}>
        {isOpen && (
          <ScrollView
            style={[styles.panel, { backgroundColor: colors.page }]}
            contentContainerStyle={styles.controls}
          >
            <Text variant="title">Dev controls</Text>
            <LocationControls location={location} />
            <Section title="Connection">
              <ToggleRow label="Go offline" isOn={isCut} onChange={connection.setCut} />
            </Section>
            <BillingControls billing={billing} />
            <PushControls push={push} />
            <MailControls address={address} />
          </ScrollView>
        )}
        <Touchable
          testID="dev-tab"
          aria-label="Dev controls"
          aria-expanded={isOpen}
          hitSlop={12}
          onPress={() => setOpen(!isOpen)}
          style={[styles.tab, { backgroundColor: colors.muted }]}
        >
          <Icon name={isOpen ? "chevron-back" : "chevron-forward"} size={14} ink="onTone" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  drawer: {
    position: "absolute",
    top: 0,
    bottom: 0,
    flexDirection: "row",
    pointerEvents: "box-none",
  },
  panel: { width: 310, boxShadow: FLOATING_SHADOW },
  controls: { gap: 16, padding: GUTTER, paddingVertical: 56 },
  tab: {
    height: 48,
    marginTop: 200,
    justifyContent: "center",
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
  },
});

import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useMemo, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "@/lib/theme";
import { OnSheetContext } from "./Card";
import { useSheetLook } from "./sheetLook";

interface Props {
  restingHeight: number;
  /** Stays in view while the children scroll. */
  header?: ReactNode;
  children: ReactNode;
  ref?: Ref<BottomSheet>;
}

/** A sheet that rests at the foot of a map, and can be pulled up but not away. */
export function DockedSheet({ restingHeight, header, children, ref }: Props): ReactElement {
  const snapPoints = useMemo(() => [restingHeight, "100%"], [restingHeight]);
  return (
    <BottomSheet
      {...useSheetLook()}
      ref={ref}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
    >
      <OnSheetContext value>
        {Boolean(header) && <View style={styles.header}>{header}</View>}
        <BottomSheetScrollView>
          <View style={styles.content}>{children}</View>
        </BottomSheetScrollView>
      </OnSheetContext>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingBottom: 12 },
  content: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});

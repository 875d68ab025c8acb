import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { BottomSheetBackdropProps } from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackButton } from "@/hooks/useBackButton";
import { GUTTER } from "@/lib/theme";
import { OnSheetContext } from "./Card";
import { IconButton } from "./IconButton";
import { SheetHeader } from "./SheetHeader";
import { useSheetLook } from "./sheetLook";

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** The driver wants it gone. The parent closes it by no longer rendering it. */
  onClose: () => void;
  /** Leaves the map behind undimmed and live. */
  isOverMap?: boolean;
  /** Turn off while a stray swipe or tap outside would lose the driver's work. */
  isEasilyDismissed?: boolean;
  children: ReactNode;
}

/** A sheet as tall as its content. It is open while rendered and its screen is in front. */
export function Sheet(props: Props): ReactElement | null {
  return useIsFocused() ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  isOverMap = false,
  isEasilyDismissed = true,
  children,
  ...header
}: Props): ReactElement {
  const modal = useRef<BottomSheetModal>(null);
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  useEffect(() => modal.current?.present(), []);
  useBackButton(onClose);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.4}
        pressBehavior={isEasilyDismissed ? "close" : "none"}
      />
    ),
    [isEasilyDismissed],
  );

  return (
    <BottomSheetModal
      {...useSheetLook()}
      ref={modal}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      enablePanDownToClose={isEasilyDismissed}
      backdropComponent={isOverMap ? undefined : renderBackdrop}
      // This also fires after an unmounted sheet has slid away, when the parent has moved on.
      onDismiss={() => modal.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View role="dialog" aria-modal={!isOverMap} style={[styles.content, { paddingBottom }]}>
          <SheetHeader
            {...header}
            trailing={<IconButton label="Close" icon="close" kind="filled" onPress={onClose} />}
          />
          <OnSheetContext value>{children}</OnSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: GUTTER },
});

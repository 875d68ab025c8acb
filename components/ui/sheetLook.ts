import type { BottomSheetProps } from "@gorhom/bottom-sheet";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/hooks/useColors";
import { RADIUS } from "@/lib/theme";

type Look = Pick<
  BottomSheetProps,
  "accessible" | "topInset" | "backgroundStyle" | "handleIndicatorStyle"
>;

/** The props that every kind of sheet shares. */
export function useSheetLook(): Look {
  const colors = useColors();
  return {
    // An accessible sheet would hide its contents from VoiceOver.
    accessible: false,
    topInset: useSafeAreaInsets().top + 8,
    backgroundStyle: {
      backgroundColor: colors.card,
      borderRadius: 0,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      boxShadow: "0 -4px 20px rgba(0, 0, 0, 0.14)",
    },
    handleIndicatorStyle: { width: 42, height: 4, backgroundColor: colors.outline },
  };
}

import type { ReactElement, Ref } from "react";
import { StyleSheet } from "react-native";
import { OtpInput, type OtpInputRef } from "react-native-otp-entry";
import { MAX_TEXT_SCALE } from "@/components/ui/Text";
import { CODE_LENGTH } from "@/core/api/account";
import { useColors } from "@/hooks/useColors";
import { FONTS, RADIUS } from "@/lib/theme";

interface Props {
  ref: Ref<OtpInputRef>;
  isWrong: boolean;
  onChange: () => void;
  onFilled: (code: string) => void;
}

export function CodeInput({ ref, isWrong, onChange, onFilled }: Props): ReactElement {
  const colors = useColors();
  const borderColor = isWrong ? colors.danger : colors.outline;
  return (
    <OtpInput
      ref={ref}
      type="numeric"
      numberOfDigits={CODE_LENGTH}
      hideStick
      focusColor={colors.accent}
      onTextChange={onChange}
      onFilled={onFilled}
      textInputProps={{ "aria-label": "Code" }}
      textProps={{ maxFontSizeMultiplier: MAX_TEXT_SCALE }}
      theme={{
        containerStyle: styles.boxes,
        pinCodeContainerStyle: { ...styles.box, borderColor, backgroundColor: colors.card },
        focusedPinCodeContainerStyle: styles.focusedBox,
        pinCodeTextStyle: { ...styles.digit, color: colors.text },
      }}
    />
  );
}

const styles = StyleSheet.create({
  boxes: { gap: 8 },
  box: { flex: 1, borderWidth: 1.5, borderRadius: RADIUS.list },
  focusedBox: { borderWidth: 2.5 },
  digit: { fontFamily: FONTS.bold, fontSize: 24 },
});

import NativeSlider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useColors } from "@/hooks/useColors";
import { TOUCH_TARGET, type Tone } from "@/lib/theme";

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  tone?: Tone;
  isDisabled?: boolean;
  onChange: (value: number) => void;
  onRelease?: (value: number) => void;
}

export function Slider({ tone = "accent", ...props }: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeSlider
      accessibilityLabel={props.label}
      value={props.value}
      minimumValue={props.min}
      maximumValue={props.max}
      step={props.step}
      disabled={props.isDisabled}
      onValueChange={props.onChange}
      onSlidingComplete={props.onRelease}
      tapToSeek
      thumbTintColor={colors[tone]}
      minimumTrackTintColor={colors[tone]}
      maximumTrackTintColor={colors.outline}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET },
});

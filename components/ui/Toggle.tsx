import type { ReactElement } from "react";
import { Switch } from "react-native";
import { useColors } from "@/hooks/useColors";
import { DISABLED_OPACITY, LIGHT } from "@/lib/theme";
import { Row, type RowProps } from "./Row";

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

function Toggle({ label, isOn, onChange, isDisabled }: Props): ReactElement {
  const colors = useColors();
  return (
    <Switch
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      hitSlop={12}
      style={isDisabled && { opacity: DISABLED_OPACITY }}
      thumbColor={LIGHT.card}
      trackColor={{ false: colors.outline, true: colors.accent }}
    />
  );
}

export function ToggleRow({ isOn, onChange, isDisabled, ...row }: Props & RowProps): ReactElement {
  const toggle = (
    <Toggle label={row.label} isOn={isOn} onChange={onChange} isDisabled={isDisabled} />
  );
  return <Row {...row} trailing={toggle} />;
}

import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/useColors";
import { withOpacity } from "@/lib/theme";
import { Card } from "./Card";
import { Text } from "./Text";

interface Props {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A grouped card, with a hairline between its children. */
export function Section({ title, footnote, children }: Props): ReactElement {
  const backgroundColor = withOpacity(useColors().outline, 0.6);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="overline" ink="muted" style={styles.margin}>
          {title}
        </Text>
      )}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.hairline, { backgroundColor }]} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" ink="muted" style={styles.margin}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  margin: { marginHorizontal: 4 },
  hairline: { height: StyleSheet.hairlineWidth, marginLeft: 16 },
});

import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { LevelMark } from "@/components/risk/LevelMark";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { levelChanges, type ImportPreview, type PrecinctPreview } from "@/core/crime/preview";
import { METRO } from "@/core/metro/metro";

interface Props {
  fileName: string;
  preview: ImportPreview;
}

export function PreviewDetails({ fileName, preview }: Props): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const changed = levelChanges(preview);
  const unchanged = preview.precincts.filter((precinct) => !changed.includes(precinct));
  return (
    <>
      {preview.cautions.map((caution) => (
        <Banner key={caution} icon="warning" tone="warning" title={caution} />
      ))}
      <Section>
        <Row icon="calendar-outline" label={preview.period} detail="The file's latest 12 months" />
        <Row
          icon="business-outline"
          label={`${preview.stationsMatched} stations matched`}
          detail={fileName}
        />
      </Section>
      <Section title={`Levels that change (${changed.length})`}>
        {changed.length === 0 && <Row icon="checkmark" label="Every precinct keeps its level" />}
        {changed.map((precinct) => (
          <PrecinctRow key={precinct.name} {...precinct} />
        ))}
      </Section>
      {showsAll ? (
        <Section title="Levels that stay">
          {unchanged.map((precinct) => (
            <PrecinctRow key={precinct.name} {...precinct} />
          ))}
        </Section>
      ) : (
        <Button
          label={`Show the other ${unchanged.length} precincts`}
          kind="plain"
          size="small"
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

function PrecinctRow({ name, crimes, level, currentLevel }: PrecinctPreview): ReactElement {
  const levels = (
    <View style={styles.levels}>
      {level !== currentLevel && (
        <>
          <LevelMark level={currentLevel} />
          <Icon name="arrow-forward" size={16} ink="muted" />
        </>
      )}
      <LevelMark level={level} />
    </View>
  );
  return (
    <Row
      label={name}
      detail={`${crimes.toLocaleString(METRO.language)} crimes`}
      trailing={levels}
    />
  );
}

const styles = StyleSheet.create({
  levels: { flexDirection: "row", alignItems: "center", gap: 8 },
});

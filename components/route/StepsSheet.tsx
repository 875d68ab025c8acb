import type { ReactElement } from "react";
import { ManoeuvreArrow } from "@/components/drive/ManoeuvreArrow";
import { Banner } from "@/components/ui/Banner";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import type { Route } from "@/core/routing/types";
import { formatDistance } from "@/core/wording";
import { useColors } from "@/hooks/useColors";
import { formatDuration } from "@/lib/format";
import type { Message } from "@/lib/message";

interface Props {
  route: Route;
  message?: Message;
  onClose: () => void;
}

export function StepsSheet({ route, message, onClose }: Props): ReactElement {
  const { accent } = useColors();
  const subtitle = `${formatDuration(route.durationS)} · ${formatDistance(route.distanceM)}`;
  const action = message?.action && {
    ...message.action,
    onPress: (): void => {
      onClose();
      message.action?.onPress();
    },
  };
  return (
    <Sheet title="Steps" subtitle={subtitle} onClose={onClose}>
      {message && <Banner {...message} action={action} />}
      <Section>
        {route.steps.map((step, index) => {
          const next = route.steps.at(index + 1);
          return (
            <Row
              key={index}
              leading={<ManoeuvreArrow step={step} size={28} color={accent} />}
              label={step.text}
              detail={next && formatDistance(next.alongM - step.alongM)}
            />
          );
        })}
      </Section>
    </Sheet>
  );
}

import { usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useNavigation } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { goBack } from "@/components/ui/Screen";

interface Props {
  asksFirst: boolean;
  isSaved: boolean;
}

/** Leaves once the zone is saved. Until then any way out, button or swipe, asks first. */
export function LeaveGuard({ asksFirst, isSaved }: Props): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(asksFirst && !isSaved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  if (!leaving) return null;
  return (
    <ConfirmSheet
      title="Discard your changes?"
      detail="What you've drawn hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep drawing"
      onConfirm={() => navigation.dispatch(leaving)}
      onCancel={() => setLeaving(null)}
    />
  );
}

import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useAccount } from "@/hooks/account/useAccount";
import { useDeleteTrips, type TripChoice } from "@/hooks/history/useDeleteTrips";

interface Props {
  choice: TripChoice;
  onDeleted?: () => void;
}

/** Draws nothing once premium has lapsed, when history is read-only. */
export function DeleteTripsButton({ choice, onDeleted }: Props): ReactElement | null {
  const [isAsking, setAsking] = useState(false);
  const deletion = useDeleteTrips();
  if (useAccount().membership !== "premium") return null;

  const isOne = "id" in choice;
  return (
    <>
      <Button
        label={isOne ? "Delete trip" : "Delete all"}
        icon="trash-outline"
        kind={isOne ? "tinted" : "plain"}
        tone="danger"
        size="small"
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={isOne ? "Delete this trip?" : "Delete all your trips?"}
          detail="This can't be undone."
          confirmLabel="Delete"
          isBusy={deletion.isPending}
          onConfirm={() =>
            deletion.mutate(choice, { onSuccess: onDeleted, onSettled: () => setAsking(false) })
          }
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

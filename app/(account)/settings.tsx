import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { AlertRadiusRow } from "@/components/account/AlertRadiusRow";
import { DrivingSettings } from "@/components/account/DrivingSettings";
import { SignedOutScreen } from "@/components/account/SignedOutScreen";
import { SignOutSheet } from "@/components/account/SignOutSheet";
import { AlertsRow } from "@/components/alerts/AlertsRow";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { useAccount } from "@/hooks/account/useAccount";

export default function SettingsScreen(): ReactElement {
  const { user } = useAccount();
  const [isSigningOut, setSigningOut] = useState(false);
  if (!user) return <SignedOutScreen title="Settings" />;
  return (
    <Screen title="Settings">
      <DrivingSettings />
      <Section title="Alerts">
        <AlertsRow />
        <AlertRadiusRow />
      </Section>
      <Section title="Account">
        <Row icon="mail-outline" label="E-mail address" detail={user.email} />
        <Row
          icon="key-outline"
          label="Set a new password"
          onPress={() => router.push("/change-password")}
        />
        <Row icon="log-out-outline" label="Sign out" onPress={() => setSigningOut(true)} />
        <Row
          icon="trash-outline"
          label="Delete account"
          isDestructive
          onPress={() => router.push("/delete-account")}
        />
      </Section>
      {isSigningOut && <SignOutSheet onClose={() => setSigningOut(false)} />}
    </Screen>
  );
}

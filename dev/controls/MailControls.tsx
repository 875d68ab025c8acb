import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { SECOND_MS } from "@/core/time";
import { listOf } from "@/core/wording";
import { useNow } from "@/hooks/useNow";
import { useEffect, useState, type ReactElement } from "react";
import { readInbox, type Mail } from "../inbox";
import { DRIVER_KINDS, loginOf } from "../testLogins";

const MAILS_SHOWN = 3;
const LOGINS = DRIVER_KINDS.map(loginOf);
const FOOTNOTE = `${listOf(LOGINS.map(({ email }) => email))} have the password ${LOGINS[0].password}.`;

export function MailControls({ address }: { address: string }): ReactElement {
  // Null while the inbox can't be reached.
  const [mails, setMails] = useState<Mail[] | null>([]);
  const now = useNow(2 * SECOND_MS);
  useEffect(() => void readInbox(address).then(setMails, () => setMails(null)), [address, now]);
  return (
    <Section title="Mail" footnote={FOOTNOTE}>
      {!mails?.length && <Row label={mails ? "No mail yet" : "The inbox can't be reached"} />}
      {mails?.slice(0, MAILS_SHOWN).map(({ id, subject, to }) => (
        <Row key={id} label={subject} detail={to} />
      ))}
    </Section>
  );
}

import { LOOPBACK, PORTS } from "./addresses";

export interface Mail {
  id: string;
  to: string;
  subject: string;
  text: string;
}

/** What the local SMTP server has received, newest first. */
export async function readInbox(host: string = LOOPBACK): Promise<Mail[]> {
  return (await fetch(`http://${host}:${PORTS.inbox}`)).json();
}

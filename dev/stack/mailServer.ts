import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { LOOPBACK, PORTS } from "../addresses";
import type { Mail } from "../inbox";

const MAILS_KEPT = 200;

/** Takes the functions' mail, delivers none of it, and shows it in the terminal and over HTTP. */
export async function startMailServer(host: string): Promise<void> {
  let mails: Mail[] = [];

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join(", ");
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        mails = [{ id: randomUUID(), to, subject, text }, ...mails].slice(0, MAILS_KEPT);
        console.log(`Mail to ${to}: ${subject}`);
        done();
      }, done);
    },
  });
  smtp.on("error", (error) => console.error(`The SMTP server: ${error.message}`));

  const inbox = createServer((_request, response) => {
    response.setHeader("Content-Type", "application/json");
    response.setHeader("Access-Control-Allow-Origin", "*");
    response.end(JSON.stringify(mails, null, 2));
  });

  const servers = [smtp.listen(PORTS.smtp, LOOPBACK), inbox.listen(PORTS.inbox, host)];
  await Promise.all(servers.map((server) => once(server, "listening")));
}

import { readInbox } from "@/dev/inbox";

/** The code in the latest mail that the local SMTP server took for the address. */
export async function mailedCode(email) {
  const { subject } = (await readInbox()).find(({ to }) => to === email);
  return subject.match(/\d{6}/)[0];
}

export function anyCodeBut(code) {
  return code === "000000" ? "000001" : "000000";
}

/** The path of every document in the whole database whose path or fields hold one of the texts. */
export async function documentsMentioning(firestore, texts) {
  const paths = [];
  for (const collection of await firestore.listCollections()) {
    for (const document of (await collection.get()).docs) {
      const whole = document.ref.path + JSON.stringify(document.data());
      if (texts.some((text) => whole.includes(text))) paths.push(document.ref.path);
    }
  }
  return paths;
}

import type { Endpoint } from "@/core/api/endpoint";
import { Refusal } from "@/core/refusal";
import { functionsUrl, LOOPBACK, PORTS } from "./addresses";
import type { Login } from "./seed/drivers";

const JSON_HEADERS = { "Content-Type": "application/json" };

export async function idTokenOf({ email, password }: Login): Promise<string> {
  const url = `http://${LOOPBACK}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`;
  const body = JSON.stringify({ email, password, returnSecureToken: true });
  const reply = await fetch(url, { method: "POST", headers: JSON_HEADERS, body });
  return (await reply.json()).idToken;
}

/** Calls a function in the emulator from Node, as a guest or with a user's token. */
export async function callOverHttp<Request, Reply>(
  endpoint: Endpoint<Request, Reply>,
  data: Request,
  idToken?: string,
): Promise<Reply> {
  const reply = await fetch(`${functionsUrl()}/${endpoint.name}`, {
    method: "POST",
    headers: idToken ? { ...JSON_HEADERS, Authorization: `Bearer ${idToken}` } : JSON_HEADERS,
    body: JSON.stringify({ data }),
  });
  const { result, error } = await reply.json();
  if (error?.details) throw new Refusal(error.details.reason, error.details.message);
  if (error) throw new Error(`${endpoint.name} failed: ${error.message}`);
  return result;
}

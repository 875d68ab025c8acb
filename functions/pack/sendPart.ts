import type { onRequest } from "firebase-functions/https";
import { logger } from "firebase-functions/logger";
import { hasPremium } from "../platform/callers";
import { auth } from "../platform/firebase";
import type { BuiltPack } from "./builtPack";

export type HttpHandler = Parameters<typeof onRequest>[0];

export function partSender(pack: BuiltPack): HttpHandler {
  return async (request, response) => {
    const userId = await userIdOf(request.get("Authorization"));
    if (userId === null) return void response.sendStatus(401);
    if (!(await hasPremium(userId))) return void response.sendStatus(403);

    const part = pack.manifest()?.parts.find(({ sha256 }) => request.path === `/${sha256}`);
    if (!part) return void response.sendStatus(404);
    response.set("Cache-Control", "no-store").sendFile(pack.pathOf(part), { dotfiles: "allow" });
  };
}

async function userIdOf(authorization: string | undefined): Promise<string | null> {
  if (!authorization) return null;
  try {
    return (await auth.verifyIdToken(authorization.replace("Bearer ", ""))).uid;
  } catch (error) {
    logger.info("An ID token was refused.", error);
    return null;
  }
}

import { readFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { onRequest, type HttpsFunction } from "firebase-functions/https";
import { once } from "@/core/once";
import { DEFAULT_OPTIONS } from "../platform/options";
import { PAGE_FILE, type BuiltPage } from "./builtPage";

const readPage = once(() => {
  const page: BuiltPage = JSON.parse(readFileSync(join(__dirname, PAGE_FILE), "utf8"));
  return { headers: headersFor(page), html: page.html, gzipped: gzipSync(page.html) };
});

/** The same page for everyone. The token follows a # in the link, so it isn't sent here. */
export const sharePage: HttpsFunction = onRequest(
  { ...DEFAULT_OPTIONS, invoker: "public" },
  (request, response) => {
    const { headers, html, gzipped } = readPage();
    response.set(headers).type("html");
    if (request.acceptsEncodings("gzip")) response.set("Content-Encoding", "gzip").send(gzipped);
    else response.send(html);
  },
);

function headersFor({ scriptHash, styleHash }: BuiltPage): Record<string, string> {
  const policy = [
    "default-src 'none'",
    `script-src '${scriptHash}'`,
    `style-src '${styleHash}'`,
    "connect-src 'self'",
    "img-src data:",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ];
  return {
    "Content-Security-Policy": policy.join("; "),
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
  };
}

import { createHash } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { build } from "esbuild";
import { METRO } from "@/core/metro/metro";
import { PAGE_FILE, type BuiltPage } from "@/functions/sharing/builtPage";
import { LOGO_CORNER_RADIUS, logoSvg } from "@/lib/logo";
import { DARK, LIGHT, type Colors } from "@/lib/theme";
import { ROOT } from "../paths";

const VIEWER_FOLDER = join(ROOT, "viewer");

/** Puts the viewer into the main functions codebase, as one page that needs no other file. */
export async function buildViewer(codebaseFolder: string): Promise<void> {
  const script = await bundle("main.ts");
  const colours = `${variablesOf(LIGHT)}@media (prefers-color-scheme:dark){${variablesOf(DARK)}}`;
  const style = colours + (await bundle("page.css"));
  const blanks: Record<string, string> = {
    script: `<script>${script}</script>`,
    style: `<style>${style}</style>`,
    logo: `data:image/svg+xml,${encodeURIComponent(logoSvg(LOGO_CORNER_RADIUS))}`,
    credit: METRO.credits.map,
  };
  const template = await readFile(join(VIEWER_FOLDER, "page.html"), "utf8");
  const page: BuiltPage = {
    html: template.replace(/{{(\w+)}}/g, (_, name) => blanks[name]),
    scriptHash: policyHashOf(script),
    styleHash: policyHashOf(style),
  };
  await writeFile(join(codebaseFolder, PAGE_FILE), JSON.stringify(page));
}

async function bundle(file: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(VIEWER_FOLDER, file)],
    bundle: true,
    minify: true,
    write: false,
    target: "es2020",
    legalComments: "eof",
    // Leaflet's stylesheet names pictures for controls that the page doesn't use.
    loader: { ".png": "empty" },
  });
  // A browser hashes the text after it has made line endings plain.
  return outputFiles[0].text.replaceAll("\r\n", "\n");
}

function variablesOf({ risk: _risk, ...colors }: Colors): string {
  const variables = Object.entries(colors).map(([name, value]) => `--${name}:${value}`);
  return `:root{${variables.join(";")}}`;
}

function policyHashOf(text: string): string {
  return `sha256-${createHash("sha256").update(text).digest("base64")}`;
}

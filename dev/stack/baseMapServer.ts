import { once } from "node:events";
import { openAsBlob } from "node:fs";
import { createServer, type IncomingMessage } from "node:http";
import { findBasemap } from "@/scripts/data/sources";
import { FLAVORS } from "@/scripts/pack/flavors";
import { FileSource, PMTiles } from "pmtiles";
import { PORTS } from "../addresses";
import { sampleStyle, streetStyle } from "./baseMapStyles";

/** Serves the browser preview a map style for each colour scheme, and the tiles that it names. */
export async function startBaseMapServer(host: string): Promise<void> {
  const path = findBasemap();
  const tiles = path ? new PMTiles(new FileSource(new File([await openAsBlob(path)], path))) : null;

  async function answer({ url = "", headers }: IncomingMessage): Promise<string | Buffer> {
    const [z, x, y] = url.match(/\d+/g)?.map(Number) ?? [];
    if (url.startsWith("/tiles/")) {
      return Buffer.from((await tiles?.getZxy(z, x, y))?.data ?? new ArrayBuffer(0));
    }
    const flavor = url === "/dark.json" ? FLAVORS.dark : FLAVORS.light;
    const tileUrl = `http://${headers.host}/tiles/{z}/{x}/{y}`;
    return JSON.stringify(tiles ? streetStyle(flavor, tileUrl) : sampleStyle(flavor));
  }

  const server = createServer((request, response) => {
    response.setHeader("Access-Control-Allow-Origin", "*");
    answer(request).then(
      (body) => response.end(body),
      (error: Error) => response.writeHead(500).end(error.message),
    );
  });
  await once(server.listen(PORTS.baseMap, host), "listening");
}

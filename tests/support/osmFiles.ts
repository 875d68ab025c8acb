import { deflateSync } from "node:zlib";
import Pbf from "pbf";

const MEMBER_TYPES = ["node", "way", "relation"];

/** A small .osm.pbf file. Field numbers are those of OSM's fileformat.proto and osmformat.proto. */
export function pbfOf({ nodes = [], ways = [], relations = [] }) {
  const strings = [""];
  const stringId = (text) => strings.push(text) - 1;
  const tagged = (item, writeRest) =>
    message((pbf) => {
      pbf.writePackedVarint(2, Object.keys(item.tags ?? {}).map(stringId));
      pbf.writePackedVarint(3, Object.values(item.tags ?? {}).map(stringId));
      writeRest(pbf, item, stringId);
    });

  const group = message((pbf) => {
    for (const node of nodes) pbf.writeBytesField(1, tagged(node, writeNode));
    for (const way of ways) pbf.writeBytesField(3, tagged(way, writeWay));
    for (const relation of relations) pbf.writeBytesField(4, tagged(relation, writeRelation));
  });
  const stringTable = message((pbf) => strings.forEach((text) => pbf.writeStringField(1, text)));
  const data = message((pbf) => {
    pbf.writeBytesField(1, stringTable);
    pbf.writeBytesField(2, group);
  });
  const header = message((pbf) => pbf.writeStringField(4, "OsmSchema-V0.6"));
  return Buffer.concat([block("OSMHeader", header), block("OSMData", data)]);
}

function writeNode(pbf, { id, at: [lng, lat] }) {
  pbf.writeSVarintField(1, id);
  pbf.writeSVarintField(8, Math.round(lat * 1e7));
  pbf.writeSVarintField(9, Math.round(lng * 1e7));
}

function writeWay(pbf, { id, nodeIds }) {
  pbf.writeVarintField(1, id);
  pbf.writePackedSVarint(8, deltas(nodeIds));
}

function writeRelation(pbf, { id, members }, stringId) {
  const column = (valueOf) => members.map(valueOf);
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(
    8,
    column(({ role }) => stringId(role)),
  );
  pbf.writePackedSVarint(9, deltas(column((member) => member.id)));
  pbf.writePackedVarint(
    10,
    column(({ type }) => MEMBER_TYPES.indexOf(type)),
  );
}

function deltas(numbers) {
  return numbers.map((number, i) => number - (numbers[i - 1] ?? 0));
}

function block(type, content) {
  const blob = message((pbf) => pbf.writeBytesField(3, deflateSync(content)));
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.of(0, 0, 0, header.length), header, blob]);
}

function message(write) {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

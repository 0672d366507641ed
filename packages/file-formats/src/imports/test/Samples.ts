import { strToU8, zipSync } from "fflate";
import {
  fullAddress,
  guessPlan,
  likeliestSheet,
  openFile,
  readRows,
  sheetOf,
  surveySheet,
} from "../..";
import { memoryFile } from "../../../../../dev/imports/MemoryFile";

/** A file as the import screen reads it, with each door's whole address. */
export async function readFile(file, corrections = {}) {
  const sheets = await openFile(file);
  const plan = {
    ...guessPlan(file.name, likeliestSheet(sheets)),
    ...corrections,
  };
  const sheet = sheetOf(sheets, plan);
  const survey = await surveySheet(sheet, plan);
  const rows = [...readRows(sheet, plan)]
    .flatMap(({ data }) => data)
    .map(({ door, place, person, ...row }) =>
      door
        ? { ...row, ...place, ...person, door, address: fullAddress(door) }
        : row,
    );
  return { kind: plan.kind, rows, survey };
}

export const read = (content, name = "sample", corrections = {}) =>
  readFile(memoryFile(name, content), corrections);

export const zip = (files) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, content]) => [
        name,
        typeof content === "string" ? strToU8(content) : content,
      ]),
    ),
  );

export const feature = (properties, type, coordinates) => ({
  type: "Feature",
  properties,
  geometry: { type, coordinates },
});

export const collection = (...features) =>
  JSON.stringify({ type: "FeatureCollection", features });

export function workbook(sheets) {
  const names = Object.keys(sheets);
  const office =
    "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
  const cell = (value, at) =>
    typeof value === "number"
      ? `<c r="${at}"><v>${value}</v></c>`
      : `<c r="${at}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const row = (cells, index) =>
    `<row r="${index + 1}">${cells.map((value, column) => cell(value, "ABCDEFGH"[column] + (index + 1))).join("")}</row>`;
  return zip({
    "xl/workbook.xml": `<workbook xmlns:r="${office}"><sheets>${names.map((name, id) => `<sheet name="${name}" sheetId="${id + 1}" r:id="r${id}"/>`).join("")}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${names.map((_, id) => `<Relationship Id="r${id}" Type="${office}/worksheet" Target="worksheets/sheet${id}.xml"/>`).join("")}</Relationships>`,
    ...Object.fromEntries(
      names.map((name, id) => [
        `xl/worksheets/sheet${id}.xml`,
        `<worksheet><sheetData>${sheets[name].map(row).join("")}</sheetData></worksheet>`,
      ]),
    ),
  });
}

/** The parts of a shapefile with one point, which has one text field. */
export function shapefile(x, y, address, encoding = "utf8") {
  const shp = Buffer.alloc(128);
  shp.writeInt32BE(9994, 0);
  shp.writeInt32BE(64, 24);
  shp.writeInt32LE(1000, 28);
  shp.writeInt32LE(1, 32);
  shp.writeInt32BE(1, 100);
  shp.writeInt32BE(10, 104);
  shp.writeInt32LE(1, 108);
  shp.writeDoubleLE(x, 112);
  shp.writeDoubleLE(y, 120);
  const dbf = Buffer.alloc(106);
  dbf.writeUInt32LE(1, 4);
  dbf.writeUInt16LE(65, 8);
  dbf.writeUInt16LE(41, 10);
  dbf.write("FULLADDR\0\0\0C\0\0\0\0(", 32);
  dbf.write(`\r ${address.padEnd(40)}`, 64, encoding);
  return { "data/Points.shp": shp, "data/Points.DBF": dbf };
}

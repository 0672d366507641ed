import { gzipSync, strToU8 } from "fflate";
import Papa from "papaparse";
import {
  collection,
  feature,
  read,
  readFile,
  shapefile,
  workbook,
  zip,
} from "./Samples";

const HOUSE = { address: "12 Peña St", lat: 35.49, lng: -97.545 };
const CSV = "Address,Latitude,Longitude\n12 Peña St,35.49,-97.545\n";
const POINT = feature(
  { address: HOUSE.address },
  "Point",
  [-97.545, 35.49, 370],
);
const LOT = [
  [-97.546, 35.489],
  [-97.544, 35.489],
  [-97.544, 35.491],
  [-97.546, 35.491],
];
const RING = [...LOT, LOT[0]];
const kml = (name, shape) =>
  `<?xml version="1.0"?><kml xsi:schemaLocation="x"><Placemark><name>${name}</name>${shape}</Placemark></kml>`;
const KML = kml(
  HOUSE.address,
  "<Point><coordinates>-97.545,35.49,0</coordinates></Point>",
);
const OREGON_NORTH_FEET =
  'PROJCS["NAD_1983_HARN_StatePlane_Oregon_North_FIPS_3601",GEOGCS["GCS_North_American_1983_HARN",DATUM["D_North_American_1983_HARN",SPHEROID["GRS_1980",6378137.0,298.257222101]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Lambert_Conformal_Conic"],PARAMETER["False_Easting",8202099.737532808],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",-120.5],PARAMETER["Standard_Parallel_1",44.33333333333334],PARAMETER["Standard_Parallel_2",46.0],PARAMETER["Latitude_Of_Origin",43.66666666666666],UNIT["Foot",0.3048]]';

const near = ({ address, lat, lng }) => ({
  address,
  lat: expect.closeTo(lat, 6),
  lng: expect.closeTo(lng, 6),
});

test.each([
  [
    "a CSV with a byte-order mark and CRLF",
    `\uFEFF${CSV.replace(/\n/g, "\r\n")}`,
  ],
  ["old Mac line ends", CSV.replace(/\n/g, "\r")],
  ["tabs", CSV.replace(/,/g, "\t")],
  ["pipes", CSV.replace(/,/g, "|")],
  [
    "semicolons and decimal commas",
    "sep=;\nAddress;Lat;Lon\n12 Peña St;35,49;-97,545",
  ],
  ["a title and a blank row", `Address list, 2026\n,,\n${CSV}`],
  [
    "a space after each comma",
    'Lat, Long, Tag, Address\n35.49, -97.545, "a, b", 12 Peña St',
  ],
  ["no header", "-97.54500,35.49000,12 Peña St"],
  [
    "degrees, minutes and seconds",
    "Address,Lat,Lon\n12 Peña St,35°29'24\"N,97°32'42\"W",
  ],
  [
    "an accountant's minus",
    "Address,Y,X\n12 Pen\u0303a\u00A0St,35.49,(97.545)",
  ],
  [
    "feet beside degrees",
    "Address,X,Y,POINT_X,POINT_Y\n12 Peña St,2104000,178000,-97.545,35.49",
  ],
  ["well-known text", "the_geom,ADDRESS\nPOINT (-97.545 35.49),12 Peña St"],
  [
    "coordinates in one cell",
    'Address,Location\n12 Peña St,"(35.49, -97.545)"',
  ],
  ["gzip", gzipSync(strToU8(CSV))],
  [
    "a zip with a longer licence",
    zip({ "LICENSE.txt": "Use it, freely.\n".repeat(50), "us/ok.csv": CSV }),
  ],
  ["GeoJSON", collection(POINT)],
  [
    "a parcel",
    collection(feature({ SITUS: HOUSE.address }, "Polygon", [RING])),
  ],
  ["KML", KML],
  ["a zipped KMZ", zip({ "a.kmz": zip({ "doc.kml": KML }) })],
  ["a shapefile in degrees", zip(shapefile(-97.545, 35.49, HOUSE.address))],
  [
    "a workbook's second sheet",
    workbook({
      Cover: [["County export"], ["Not for resale"]],
      Points: [["Address", "Lat", "Lng"], Object.values(HOUSE)],
    }),
  ],
])("a house is read from %s", async (_, content) => {
  expect(await read(content)).toMatchObject({
    kind: "addresses",
    rows: [near(HOUSE)],
  });
});

test("a shapefile is read in the projection that it names", async () => {
  const origin = shapefile(8202099.737532808, 0, "1 Origin Rd");
  const { rows } = await read(
    zip({ ...origin, "data/Points.prj": OREGON_NORTH_FEET }),
  );
  expect(rows).toMatchObject([
    near({ address: "1 Origin Rd", lat: 43 + 2 / 3, lng: -120.5 }),
  ]);
});

test("GeoJSON with a feature to a line is read, and a broken line reported", async () => {
  const line = JSON.stringify(POINT);
  const { rows } = await read(
    gzipSync(strToU8(`${line}\n${line.slice(0, 40)}\n\n${line}`)),
  );
  expect(rows).toMatchObject([
    HOUSE,
    { line: 2, reason: "no_coordinates" },
    { line: 4, ...HOUSE },
  ]);
});

test("boundaries keep their parts and colour, and an open ring is closed", async () => {
  const polygon = `<Polygon><outerBoundaryIs><LinearRing><coordinates>${RING.join(" ")}</coordinates></LinearRing></outerBoundaryIs></Polygon>`;
  expect(
    await read(
      kml("North", `<MultiGeometry>${polygon}${polygon}</MultiGeometry>`),
    ),
  ).toMatchObject({
    kind: "boundaries",
    rows: [
      {
        name: "North",
        polygon: { type: "MultiPolygon", coordinates: [[RING], [RING]] },
      },
    ],
  });
  const properties = { name: "South", colour: "#14C9A8" };
  expect(
    (await read(collection(feature(properties, "Polygon", [LOT])))).rows,
  ).toEqual([
    {
      line: 1,
      ...properties,
      polygon: { type: "Polygon", coordinates: [RING] },
    },
  ]);
});

test("quoted line ends and accents survive every seam between chunks", async () => {
  const note = (index) => `ñ "${index}",\n${"é".repeat(index % 7)}.`;
  const data = Array.from({ length: 12_000 }, (_, index) => [
    `${index} Elm St`,
    "Pat",
    note(index),
  ]);
  const csv = Papa.unparse({ fields: ["Address", "Name", "Notes"], data });
  const { rows } = await read(zip({ "leads.csv": csv }));
  expect(rows.map((row) => `${row.line} ${row.note}`)).toEqual(
    data.map((_, index) => `${index + 2} ${note(index)}`),
  );
});

test("each bad row is skipped with its line and reason, and the others are read", async () => {
  const lines = [
    ",35.4,-97.5",
    "1 A St,,",
    "2 A St,0,0",
    "3 A St,#REF!,-97.5",
    "4 A St,-97.5,35.4",
    "5 A St, Enid,35.4,-97.5",
    `6 ${"A".repeat(200)},35.4,-97.5`,
    "7 Pe\xF1a St,35.4,-97.5",
  ];
  const { rows } = await read(
    Buffer.concat([Buffer.from(CSV), Buffer.from(lines.join("\n"), "latin1")]),
  );
  expect(rows.map(({ line, reason }) => `${line} ${reason ?? "read"}`)).toEqual(
    [
      "2 read",
      "3 no_address",
      "4 no_coordinates",
      "5 no_coordinates",
      "6 bad_coordinates",
      "7 swapped",
      "8 extra_cells",
      "9 too_long",
      "10 not_utf8",
    ],
  );
});

test("a last letter that is not UTF-8 is reported, and not dropped", async () => {
  const csv = Buffer.from(
    "Address,Name\n1 Elm St,Pat\n2 Elm St,Jos\xE9",
    "latin1",
  );
  expect((await read(csv)).rows[1]).toEqual({ line: 3, reason: "not_utf8" });
});

test("of two sheets with one name, the one with the addresses is the one that is imported", async () => {
  const cover = workbook({ Sheet1: Array(60).fill(["Not for resale"]) });
  const points = workbook({
    Sheet1: [["Address", "Lat", "Lng"], Object.values(HOUSE)],
  });
  const { rows } = await read(zip({ "a.xlsx": cover, "b.xlsx": points }));
  expect(rows).toMatchObject([HOUSE]);
});

test("JSON that holds a bare value is refused as not being GeoJSON", async () => {
  await expect(read("null", "a.json")).rejects.toMatchObject({
    reason: "file_not_geojson",
  });
});

test("a file is cut to an area", async () => {
  const area = { type: "Polygon", coordinates: [RING] };
  expect(
    await read(`${CSV}9 Far Rd,36,-97`, "county.csv", { area }),
  ).toMatchObject({
    rows: [HOUSE],
    survey: { usable: 1, outside: 1 },
  });
});

test.each([
  [
    "state-plane feet",
    "Address,X,Y\n1 Elm St,7649368.3,697271.7",
    "file_projected",
  ],
  [
    "a shapefile without its .prj",
    zip(shapefile(7649368.3, 697271.7, "1 Elm St")),
    "file_projected",
  ],
  [
    "swapped columns in Texas",
    "Address,Lat,Lng\n1 Elm St,-96.39291,32.98219",
    "file_swapped",
  ],
  [
    "swapped columns in Boston",
    "Address,Lat,Lng\n1 Elm St,-71.09834,42.37399",
    "file_swapped",
  ],
  [
    "a swapped outline",
    collection(feature({}, "Polygon", [RING.map(([x, y]) => [y, x])])),
    "file_swapped",
  ],
  [
    "an address book without coordinates",
    "NUMBER,STREET,CITY\n1,Elm St,Enid",
    "file_no_coordinates",
  ],
  [
    "points without addresses",
    "Id,Lat,Lng\n7,35.49,-97.545",
    "file_no_address",
  ],
  ["nothing", "", "file_empty"],
  ["only a header", "Address,Lat,Lng\n", "file_empty"],
  [
    "a quotation mark left open",
    `${CSV}"1 Elm St,35,-97\n2 Elm St,35,-97`,
    "file_bad_quote",
  ],
  ["UTF-16", Buffer.from(`\uFEFF${CSV}`, "utf16le"), "file_not_text"],
  ["a web page", "<!DOCTYPE html><html>Sign in</html>", "file_not_kml"],
  ["cut-off GeoJSON", collection(POINT).slice(0, -9), "file_damaged"],
  ["cut-off KML", KML.slice(0, -20), "file_damaged"],
  ["a cut-off gzip", gzipSync(strToU8(CSV)).slice(0, -20), "file_damaged"],
  ["a cut-off zip", zip({ "a.csv": CSV }).slice(0, -30), "file_damaged"],
  [
    "a lone .shp",
    shapefile(1, 1, "")["data/Points.shp"],
    "file_shapefile_parts",
  ],
  ["a geodatabase", zip({ "a.gdb/a1.gdbtable": "x" }), "file_nothing_in_zip"],
  ["an .xls", Buffer.from("d0cf11e0a1b11ae1", "hex"), "file_old_excel"],
])("a file of %s is refused with its cause", async (_, content, reason) => {
  await expect(read(content)).rejects.toMatchObject({ reason });
});

test.each([
  ['{"features":[', " ", "file_too_large"],
  ["Address\n", "x\n", "file_too_many_rows"],
])(
  "an endless file that starts %j is refused at its limit",
  async (start, rest, reason) => {
    const chunk = (text) => strToU8(text.padEnd(65_536, rest));
    const [first, later] = [chunk(start), chunk("")];
    const file = {
      name: "huge",
      size: 1e12,
      read: (offset) => (offset ? later : first),
    };
    await expect(readFile(file, { kind: "boundaries" })).rejects.toMatchObject({
      reason,
    });
  },
);

test("GeoJSON under a comment line is refused as not being JSON", async () => {
  await expect(
    read(`// 2026\n${collection(POINT)}`, "a.geojson"),
  ).rejects.toMatchObject({ reason: "file_damaged" });
});

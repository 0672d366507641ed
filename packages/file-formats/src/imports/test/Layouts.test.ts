import Papa from "papaparse";
import { unplacedCsv } from "../..";
import { read } from "./Samples";

/** A one-row CSV from "Header=value|Header=value". */
function table(pairs) {
  const cells = pairs.split("|").map((pair) => pair.split(/=(.*)/s));
  return Papa.unparse([
    cells.map(([name]) => name),
    cells.map(([, value = ""]) => value),
  ]);
}

const PLACE = "Longitude=-97.545|Latitude=35.49";

test.each([
  [
    "the National Address Database",
    "OID_=7|AddNum_Pre|Add_Number=12|AddNum_Suf|AddNo_Full=12|St_PreDir=North|St_Name=Elm|St_PosTyp=Street|St_PosDir|StNam_Full=North Elm Street|Unit=4|LandmkName|County=Garfield|Inc_Muni=Unincorporated|Post_City=Enid|State=OK|Zip_Code=73701|Addr_Type=Residential",
    "12 North Elm Street #4, Enid, OK 73701",
  ],
  [
    "its earlier layout",
    "State=OK|Post_Comm=Enid|Zip_Code=73701|StN_PreDir|StN_PreTyp=Avenue|StN_PreSep=of the|StreetName=Elms|StN_PosTyp|StN_PosDir=West|Add_Number=12|AddNum_Suf=B",
    "12 B Avenue of the Elms West, Enid, OK 73701",
  ],
  [
    "OpenAddresses",
    "NUMBER=12|STREET=ELM ST|UNIT=# 101|CITY|DISTRICT|REGION|POSTCODE=2139|ID|HASH=9532",
    "12 ELM ST # 101, 02139",
  ],
  [
    "a county that calls the number its address",
    "ADDRESS=1,204.000|DIR=NW|NAME=23RD|TYPE=ST|STATUS=ACTIVE",
    "1204 NW 23RD ST",
  ],
  [
    "a county whose street has its type already",
    "HouseNum=12|StreetName=Elm St|StreetType=ST|TYPE=BUILDING",
    "12 Elm St",
  ],
  [
    "a state that calls the street FULLNAME",
    "SITEADDID=3,465|ADDRNUM=393|STREET_NAME=POPLAR|FULLNAME=POPLAR LN|UNITTYPE=APT|UNITID=2|PO_NAME=FRIES|STATE=VA|ZIP_5=24,348",
    "393 POPLAR LN APT 2, FRIES, VA 24348",
  ],
  [
    "parcels with their owners' mail",
    "OWNER_NAME=PAT EXAMPLE|MAIL_ADDR=9 Far Rd|MAIL_CITY=Miami|SITUS_ADDR=12 Elm St|SITUS_CITY=Enid",
    "12 Elm St, Enid",
  ],
  [
    "the Census Bureau's names",
    "SITUS_FTYPE=AVE|SITUS_ADDR_NUM=444|SITUS_FDSUF=E|SITUS_FNAME=LOCUST",
    "444 LOCUST AVE E",
  ],
  [
    "a county with names of its own",
    "StreetNumb=12|Compass=N|StreetName=ELM|Generic=ST",
    "12 N ELM ST",
  ],
  [
    "a spreadsheet that formats its numbers",
    "NUMBER=1 204|STREET=ELM ST|UNIT=4.0",
    "1204 ELM ST #4",
  ],
  ["a column of an unknown name", "ADD_ID=7|LBL_TXT=12 Elm St", "12 Elm St"],
])("the address is found in the columns of %s", async (_, pairs, address) => {
  expect(await read(table(`${pairs}|${PLACE}`))).toMatchObject({
    kind: "addresses",
    rows: [{ address, lat: 35.49, lng: -97.545 }],
  });
});

const PAT = {
  name: "Pat Example",
  phone: "405-555-0100",
  email: "pat@example.com",
};
const NAMES = "First Name=Pat|Last Name=Example";

test.each([
  [
    "SalesRabbit+",
    `${NAMES}|Address 1=12 Elm St|Apt/Suite|City=Enid|State=Oklahoma|Postal Code=73701|Assigned To (email)=rep@example.com|Assigned To (name)=Rosa|Lead Status=Not Home`,
    { phone: "", email: "", status: "no_answer" },
  ],
  [
    "SalesRabbit classic",
    `${NAMES}|Primary Phone=${PAT.phone}|Email=${PAT.email}|Address 1=12 Elm St|Address 2|City=Enid|State=OK|Postal Code=73701|Lead Owner=Rosa|Lead Status=Go Back|Notes=Dog|${PLACE}`,
    { status: "interested", note: "Dog", lat: 35.49 },
  ],
  [
    "SPOTIO",
    "External Lead Id=4|External Pin Id=9|Owner Email=rep@example.com|Stage=Closed Lost|Last Visit Result=Spoke|House Number=12|Street=Elm St|City=Enid|Zip=73701|State=OK|Country=US|Lat=35.49|Lng=-97.545",
    { name: "", phone: "", email: "", status: "not_interested", lng: -97.545 },
  ],
  [
    "JobNimbus",
    `${NAMES}|Display Name=P. E.|Company|Email=${PAT.email}|Mobile Phone|Home Phone=${PAT.phone}|Address Line 1=12 Elm St|Address Line 2|City=Enid|State=OK|Zip=73701|Status=Adjuster met|Description=Steep`,
    { status: "new", note: "Steep\nStatus: Adjuster met" },
  ],
  [
    "AccuLynx contacts",
    `Contact: First Name=Pat|Contact: Last Name=Example|Contact: Email=${PAT.email}|Contact: Phone=${PAT.phone}|Contact: Mailing Address=12 Elm St, Enid, OK 73701|Contact: Types=Customer|Contact: Created Date=3/4/26`,
    { status: "customer", wasCustomer: true },
  ],
  [
    "AccuLynx jobs",
    "Contact Name=Pat Example|Location Address=12 Elm St, Enid, OK 73701|Current Milestone=Invoiced|Lead Source=Door|Primary Salesperson=Rosa|Contract Total=18,250.00",
    { phone: "", email: "", status: "customer" },
  ],
  [
    "Google Contacts",
    `${NAMES}|Notes|Labels=* myContacts|E-mail 1 - Label=Home|E-mail 1 - Value=${PAT.email}|Phone 1 - Label=Mobile|Phone 1 - Value=${PAT.phone} ::: 405-555-0101|Address 1 - Label=Home|Address 1 - Formatted=12 Elm St\nEnid, OK 73701|Address 1 - Street=12 Elm St|Address 1 - City=Enid|Address 1 - Region=OK|Address 1 - Postal Code=73701|Address 1 - Country=US`,
    { note: "" },
  ],
])("a list from %s is read as leads", async (_, pairs, more) => {
  expect(await read(table(pairs))).toMatchObject({
    kind: "leads",
    rows: [{ ...PAT, address: "12 Elm St, Enid, OK 73701", ...more }],
  });
});

test("a phone that a spreadsheet has rounded goes in the note, not the dialler", async () => {
  const { rows } = await read(
    table("Address=1 Elm St|Name=Pat|Phone=4.05556E+09"),
  );
  expect(rows).toMatchObject([{ phone: "", note: "Phone: 4.05556E+09" }]);
});

test.each([
  ["No Contact", "no_answer", false],
  ["No contactado", "new", false],
  ["Do Not Contact", "new", true],
  ["No contactar", "new", true],
  ["No Soliciting", "new", true],
])(
  "the status %j is read as %s, with do-not-knock %s",
  async (said, status, doNotKnock) => {
    const { rows } = await read(
      table(`Address=1 Elm St|Name=Pat|Status=${said}`),
    );
    expect(rows).toMatchObject([{ status, doNotKnock }]);
  },
);

test("a do-not-knock list is known by its name", async () => {
  expect(
    await read("Address\n1 Elm St", "Enid do-not-knock.csv"),
  ).toMatchObject({
    kind: "doNotKnock",
    rows: [{ address: "1 Elm St", doNotKnock: true }],
  });
});

test("the rows to place by hand download as text, and import again unchanged", async () => {
  const lead = {
    ...PAT,
    line: 2,
    address: "PO Box 4",
    status: "no_answer",
    note: "=1+1\nBlue door",
    doNotKnock: true,
  };
  const csv = unplacedCsv([lead]);
  expect(csv).toContain("'=1+1");
  expect((await read(csv)).rows).toMatchObject([lead]);
});

import { doorKey, joinAddress, splitAddress, streetName, zipCode } from "..";

test.each([
  ["123 N Main St", "123|N Main St||||"],
  ["123 Oak Ct", "123|Oak Ct||||"],
  ["9 Main St NE", "9|Main St NE||||"],
  ["40 N Washington", "40|N Washington||||"],
  ["12 Elm St, Washington", "12|Elm St||Washington||"],
  ["7 Vacant Lot Rd", "7|Vacant Lot Rd||||"],
  ["11-A Jay St", "11-A|Jay St||||"],
  ["12 1/2 5th Ave", "12 1/2|5th Ave||||"],
  ["5th Avenue", "|5th Avenue||||"],
  ["N56W24879 Lake Dr", "N56W24879|Lake Dr||||"],
  ["100 County Road 12345", "100|County Road 12345||||"],
  ["14824 SW FERRY RD # 101", "14824|SW FERRY RD|# 101|||"],
  ["1 Elm St, Apt. 4-B", "1|Elm St|Apt. 4-B|||"],
  ["1 Elm St 73118", "1|Elm St||||73118"],
  ["18 county road 949,fate,tx,75087", "18|county road 949||fate|TX|75087"],
  ["135 launch circle,dallas,tx,0", "135|launch circle||dallas|TX|"],
  ["790 prince lane,,tx,75087", "790|prince lane|||TX|75087"],
  ["8 Elm St, Salem, MA 1970", "8|Elm St||Salem|MA|01970"],
  [
    "8 Elm St, Ste 2, Enid, Oklahoma 73701-1234, US",
    "8|Elm St|Ste 2|Enid|OK|73701",
  ],
  ["8 Elm St\nWheeling, West Virginia", "8|Elm St||Wheeling|WV|"],
  ["8 Elm St, Royse City TX 75189", "8|Elm St||Royse City|TX|75189"],
  [
    "8 Park View Dr Apt 3 St Louis MO 63101",
    "8|Park View Dr|Apt 3|St Louis|MO|63101",
  ],
  ["", "|||||"],
])("%j is split into its parts", (address, parts) => {
  expect(Object.values(splitAddress(address)).join("|")).toBe(parts);
});

test("joining the parts writes the address as an envelope does", () => {
  expect(joinAddress(splitAddress("8 Elm St,Apt 2,Enid,ok,73701"))).toBe(
    "8 Elm St Apt 2, Enid, OK 73701",
  );
});

test.each([
  ["24,348", "24348"],
  ["73.701", "73701"],
  ["2139", "02139"],
  ["75087.0", "75087"],
  ["21391234", "02139"],
  ["73701-1234", "73701"],
  ["0", ""],
])("the ZIP cell %j reads %j", (cell, zip) => {
  expect(zipCode(cell)).toBe(zip);
});

test.each([
  ["123 North Main Street, Enid, OK", "123 n. main st"],
  ["4 First Avenue Apt 4-B", "4 1st Ave #4b"],
  ["9 County Road 949", "9 CR 949"],
  ["2 N.W. Peña Blvd", "2 northwest pena boulevard"],
])("%j and %j are one door", (one, other) => {
  expect(doorKey(one)).toBe(doorKey(other));
});

test.each([
  ["123 N Main St", "123 S Main St"],
  ["123 Main St", "123 Main Ct"],
  ["123 Main St Apt 1", "123 Main St Apt 2"],
  ["11 Jay St", "11-A Jay St"],
])("%j and %j are two doors", (one, other) => {
  expect(doorKey(one)).not.toBe(doorKey(other));
});

test.each([
  ["North Main Street", "Main"],
  ["Park View Dr", "Park View"],
  ["N Park Ave", "Park"],
  ["Elm St NW", "Elm"],
])("the street %j is found under %j", (full, short) => {
  expect(streetName(full)).toBe(streetName(short));
});

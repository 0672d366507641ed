import { plainWords } from "@hailstep/domain";
import { mapValues } from "es-toolkit";

const ADDRESS = "(add|addr|address|adr|adrs)";
const STREET = "(st|stn|str|street|rd|road)";
const NUMBER = "(no|nm|nu|num|nbr|numbe?|number)";
const DIRECTION = "(dir|direction|directional)";
const TYPE = "(typ|type)";

/** What columns are called, without case or punctuation, the surest first. */
const NAMES = {
  address: [
    `(full|complete|whole)(street|site)?${ADDRESS}e?s?|${ADDRESS}(full|complete)`,
    `(${STREET}|home)?${ADDRESS}(es)?(line|ln)?1?|situs|street1?|direccion|domicilio`,
    `formatted(address)?|${ADDRESS}?(label|display)|location`,
  ],
  numberPrefix: [`${ADDRESS}${NUMBER}pre(fix)?|pre${ADDRESS}${NUMBER}`],
  number: [
    `(${ADDRESS}|${STREET}|house|hse|hs|civic)${NUMBER}|house|san`,
    `${NUMBER}|${ADDRESS}|numero`,
  ],
  numberSuffix: [
    `(${ADDRESS}|house|hse)?${NUMBER}(suf|suff|suffix|sfx)|(${ADDRESS}|house|hse)(suf|suffix|sfx|frac)|frac(tion)?`,
  ],
  wholeStreet: [
    `(full|complete)${STREET}(nam|name)?|${STREET}(nam|name)?(full|complete)|fullname`,
  ],
  preModifier: [`${STREET}?premod(ifier)?`],
  preDirection: [
    `${STREET}?(name)?(pre|prefix)${DIRECTION}|${STREET}(prefix?|pfx|pre)|prd|fdpre|fedirp`,
    `${STREET}?${DIRECTION}|prefix|pre`,
  ],
  preType: [`${STREET}?(name)?(pre|prefix)${TYPE}`],
  preSeparator: [`${STREET}presep`],
  street: [
    `${STREET}(nam|name|nme)`,
    `street1?|road|${STREET}nm|calle`,
    "(fe?)?name|rd|stn|str",
  ],
  type: [
    `${STREET}(name)?(post?|suf|suffix)?${TYPE}|(post?|suf|suffix)${TYPE}|sts|fe?type`,
    TYPE,
  ],
  suffix: [`${STREET}?(suffix?|suff|sufx?|sfx)`],
  postDirection: [
    `${STREET}?(name)?(post?|suf|suffix)${DIRECTION}|pod|fdsuf|fedirs|quad(rant)?`,
  ],
  postModifier: [`${STREET}?post?mod(ifier)?`],
  unitType: [`unit${TYPE}`],
  unit: [
    `(unit|apt|apartment|suite|aptsuite|aptunit)(${NUMBER}|id)?`,
    `(${ADDRESS}|street)(line|ln)?2|subaddress|extendedaddress`,
  ],
  city: [
    "(post|postal|zip)?(city|town)(name)?|post(al)?comm(unity)?|poname|ciudad",
    "(inc)?muni(cipality)?|(msag)?comm(unity)?|locality",
  ],
  state: ["state(code|abbr|name|province)?|st|region|province|estado"],
  zip: ["zip(code|cd)?5?|(zip)?post(al)?(code)?|codigopostal"],
  lat: [
    "(gps|geo|point|wgs84)?lat(itude?)?(dd|deg|degrees|y|wgs84|n)?",
    "(point|gps|coord|centroid|sp)?y(coord|coordinate)?|northing",
  ],
  lng: [
    "(gps|geo|point|wgs84)?(lon|lng|long|longitude?)(dd|deg|degrees|x|wgs84|e)?",
    "(point|gps|coord|centroid|sp)?x(coord|coordinate)?|easting",
  ],
  shape: ["(the)?geom(etry)?|wkt|shape|coord(inate)?s|gps|lat(lon|lng|long)"],
  name: [
    "(contact|customer|client|homeowner|lead|full|display)?name|nombre",
    "customer|client|homeowner|contact|cliente",
  ],
  owner: ["owner(name)?1?|resident"],
  firstName: ["(first|given|f)name|first"],
  lastName: ["(last|family|l|sur)name|last|apellidos?"],
  phone: [
    "(mobile|cell|primary)(phone)?(number)?|celular",
    "(phone|telephone|tel|telefono)(number|no)?1?(value)?",
    ".*phone.*",
  ],
  email: ["(primary)?email(address)?1?(value)?|correo"],
  status: ["(lead|pin|customer)?status|stage|(current)?milestone|estatus"],
  result: ["disposition|outcome|(lastvisit)?result|types?"],
  note: ["notes?|comments?|remarks?|notas?", "description|details"],
  doNotKnock: ["donotknock|dnk|noknock|nosolicit(ing|ation)?"],
  wasCustomer: ["pastcustomer"],
  pinId: ["pinid"],
  areaName: [
    "(territory|area|zone)?(name|title|label)|territory|nombre",
    ".*name.*|neighbou?rhood|nbhd|district|zone|ward|subdivision",
    "zip(code)?|zcta.*|precinct|tract|(geo|object)?id",
  ],
  colour: ["colou?r"],
};
export type Role = keyof typeof NAMES;

const PATTERNS = mapValues(NAMES, (names) =>
  names.map((name) => new RegExp(`^(${name})$`)),
);

/** A parcel has the house's address, and the one where its owner gets mail. */
const OF_SITE = /^(site|situs|property|prop|location|loc|physical|job|service)/;
const OF_CONTACT = /^(contact|customer|lead|address1|address|addr)/;
const OF_MAIL = /^(contact)?(owner|own)?(mailing|mail|billing|owner|own)/;

function keyOf(header: string): string {
  return plainWords(header)
    .join(" ")
    .replace(/ (code|abbr|abbrev|value)$/, "")
    .replace(/ /g, "");
}

export function isMailHeader(header: string): boolean {
  return OF_MAIL.test(keyOf(header));
}

/** The columns whose headers name a role, the surest first. */
export function columnsNamed(
  role: Role,
  headers: readonly string[],
  { ofMail = false } = {},
): number[] {
  const keys = headers.map(keyOf);
  const matches = (pattern: RegExp, prefix: RegExp): number[] =>
    keys.flatMap((key, column) =>
      prefix.test(key) && pattern.test(key.replace(prefix, "")) ? [column] : [],
    );
  const inTurn = (...prefixes: RegExp[]): number[] =>
    PATTERNS[role].flatMap((pattern) =>
      prefixes.flatMap((prefix) => matches(pattern, prefix)),
    );
  return [...inTurn(ofMail ? OF_MAIL : OF_SITE), ...inTurn(/^/, OF_CONTACT)];
}

const ANY_NAME = new RegExp(`^(${Object.values(NAMES).flat().join("|")})$`);

export function isKnownHeader(header: string): boolean {
  if (header.length > 40) return false;
  const key = keyOf(header);
  return [/^/, OF_SITE, OF_MAIL, OF_CONTACT].some((prefix) =>
    ANY_NAME.test(key.replace(prefix, "")),
  );
}

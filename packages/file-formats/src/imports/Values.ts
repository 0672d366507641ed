import { parseCoordinates, parseDegrees } from "@hailstep/domain";

/** A cell as it was meant: without padding, control codes or a formula guard. */
export function cleanText(cell: string): string {
  const text = /[^ -~]/.test(cell)
    ? cell
        .normalize("NFC")
        .replace(/\r\n?/g, "\n")
        .replace(/[\u00A0\u202F]/g, " ")
        .replace(/[^\t\n -\uFFFF]|[\u200B\uFEFF]/g, "")
    : cell;
  return text.replace(/^'(?='*[=+\-@\t\n])/, "").trim();
}

export function cleanLine(cell: string): string {
  if (!/[^ -~]|^[ ']| $| {2}/.test(cell)) return cell;
  return cleanText(cell).replace(/\s+/g, " ");
}

/** A house number and then a street. */
export function isAddress(text: string): boolean {
  return /^(?!\d+(st|nd|rd|th)\b|\d{4}-\d\d-)[nsew]?\d[\w-]*,?\s.*[a-z]{2}/i.test(
    text,
  );
}

export function isHouseNumber(text: string): boolean {
  return /^\S*\d\S*( \S{1,3})?$/.test(text);
}

/** Fine enough to be a house's latitude or longitude, and not a price. */
export function isDegrees(text: string): boolean {
  return /[.,]\d{3}|°/.test(text) && Math.abs(parseDegrees(text)) <= 180;
}

export function isWellKnownText(text: string): boolean {
  return /^(SRID=\d+;)?(MULTI)?(POINT|POLYGON)[ ZM]*\(/i.test(text);
}

export function isShape(text: string): boolean {
  return isWellKnownText(text) || parseCoordinates(text) !== undefined;
}

export function isPhone(text: string): boolean {
  return /^(\+?1[ .-]?)?\(?\d{3}[) .-]+\d{3}[ .-]\d{4}\b/.test(text);
}

export function isEmail(text: string): boolean {
  return /^[^\s@]+@[^\s@]+\.\w+/.test(text);
}

export function isYes(text: string): boolean {
  return /^(y|yes|true|1|x|s[ií])$/i.test(text);
}

import { uniq } from "es-toolkit";
import { emailSchema } from "../core";

/** The words of an entry that are meant as addresses: all of it, if none has an @. */
function candidatesIn(entry: string): string[] {
  const addresses = entry
    .split(/[\s<>()[\]":]+/)
    .filter((w) => w.includes("@"));
  if (addresses.length === 0) return [entry.trim()];
  return addresses.map((address) => address.replace(/^'|['.]+$/g, ""));
}

/**
 * The addresses in text that was typed, or pasted from a mail's header or a
 * spreadsheet, and the entries that hold no valid one.
 */
export function readEmails(text: string): {
  emails: string[];
  wrong: string[];
} {
  const read = text
    // The name before an address in angle brackets may hold a comma.
    .replace(/"[^"@]*"\s*</g, "<")
    .replace(/(^|[;\n])[^@;\n<,]*,[^@;\n<,]*</g, "$1<")
    .split(/[,;\n]/)
    .flatMap(candidatesIn)
    .filter((typed) => typed !== "")
    .map((typed) => ({ typed, email: emailSchema.safeParse(typed).data }));
  return {
    emails: uniq(read.flatMap(({ email }) => email ?? [])),
    wrong: read.filter(({ email }) => !email).map(({ typed }) => typed),
  };
}

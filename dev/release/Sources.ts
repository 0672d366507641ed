import assert from "node:assert/strict";

/** `sources` are a bundle's files, as paths from the project's root. */
export function assertNothingFromDev(bundle: string, sources: string[]): void {
  const under = (folder: string): string[] =>
    sources.filter((source) => source.replace(/^\//, "").startsWith(folder));
  assert(under("packages/domain/").length > 0, `${bundle} lists no sources`);
  const found = under("dev/");
  assert(found.length === 0, `${bundle} holds ${found.join(", ")}`);
}

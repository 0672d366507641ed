import { escape } from "es-toolkit";

export type Markup = { readonly html: string };
type Part = Markup | string | number | false | null | undefined;

function render(part: Part): string {
  if (part === false || part === null || part === undefined) return "";
  return typeof part === "object" ? part.html : escape(String(part));
}

/** Whatever is put in stays text, unless it is itself markup. */
export function markup(
  literals: TemplateStringsArray,
  ...parts: (Part | readonly Part[])[]
): Markup {
  const filled = literals.map(
    (literal, index) => literal + [parts[index]].flat().map(render).join(""),
  );
  return { html: filled.join("") };
}

import type { Language } from "@hailstep/domain";
import { markup } from "@hailstep/file-formats/src/exports";
import type { Markup } from "@hailstep/file-formats/src/exports";
import type { Step } from "./Steps";
import { WORDS } from "./Words";

const STYLES = markup`
:root { color-scheme: light dark; --ground: #E9EDF3; --surface: #FFF; --ink: #141A24; --chalk: #4333D6; --bad: #B01F2E }
@media (prefers-color-scheme: dark) {
  :root { --ground: #0F131B; --surface: #1C2330; --ink: #EEF1F7; --chalk: #B3ABFF; --bad: #FF9CA3 }
}
body { margin: 0; background: var(--ground); color: var(--ink); font: 1.0625rem/1.4 system-ui, sans-serif; overflow-wrap: anywhere }
header, main { padding: 16px max(16px, 50% - 240px) }
header { background: #222B3A; color: #FFF; border-bottom: 4px solid var(--chalk); font-size: 1.25rem; font-weight: 900 }
h1 { margin: 8px 0; font-size: 1.75rem; font-weight: 900 }
label, button, [role] { font-weight: 600 }
input, button { box-sizing: border-box; width: 100%; min-height: 52px; margin: 4px 0 12px; padding: 12px; border: solid #76829A; border-width: 1px 1px 3px; border-radius: 3px 3px 12px 12px; background: var(--surface); color: inherit; font-size: inherit }
button { border-color: currentColor; color: var(--bad) }
.email button { border-color: var(--chalk); background: var(--chalk); color: var(--surface) }
[role=alert] { margin-top: 0; color: var(--bad) }`;

const KEYPADS = {
  email: markup`type="email" autocomplete="email"`,
  code: markup`inputmode="numeric" autocomplete="one-time-code"`,
  typedName: markup`autocomplete="off"`,
};

function content(step: Step, words: (typeof WORDS)[Language]): Markup {
  const { asks, form, workspaceName, refused } = step;
  if (!asks) return markup`<p role="status">${words.done}</p>`;

  const { intro, label, action } = words[asks];
  const refusals: Record<string, string> = words.refusals;
  const earlier = Object.entries(form)
    .filter(([name]) => name !== asks)
    .map(
      ([name, value]) =>
        markup`<input type="hidden" name="${name}" value="${value}">`,
    );
  return markup`<p>${words.goes} ${!workspaceName && words.stays}</p>
    <form method="post" class="${asks}">
      <p>${intro(workspaceName ?? form.email ?? "")}</p>
      ${earlier}
      <label>${label}<input required name="${asks}" value="${form[asks]}" ${KEYPADS[asks]}></label>
      ${refused && markup`<p role="alert">${refusals[refused] ?? refusals.server_error}</p>`}
      <button>${action}</button>
    </form>`;
}

export function pageOf(step: Step, language: Language): string {
  const words = WORDS[language];
  return markup`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
        <title>Hailstep: ${words.title}</title><style>${STYLES}</style>
      </head>
      <body>
        <header>Hailstep</header>
        <main><h1>${words.title}</h1>${content(step, words)}</main>
      </body>
    </html>`.html;
}

import { Palettes } from "../../constants";
import { DIAGRAM_SIZE } from "./Diagram";
import type { Markup } from "@hailstep/file-formats";
import { TYPE } from "./Pages";
import { PHOTO_HEIGHT, PHOTO_WIDTH } from "./PhotoBlocks";

const { ink, muted, edge, ground, chalk, cautionTint } = Palettes.light;

const sizes = Object.entries(TYPE).map(
  ([kind, { size, line }]) =>
    `.${kind} { font-size: ${size}px; line-height: ${line}px }`,
);

// A page is a little shorter than Letter's 1056, so that rounding adds no blank one.
export const styles: Markup = {
  html: `
@page { size: letter; margin: 0 }
* { box-sizing: border-box; margin: 0 }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { width: 816px; color: ${ink}; font: 12px/17px "Helvetica Neue", Roboto, Arial, sans-serif; overflow-wrap: anywhere }
${sizes.join("\n")}
a { color: ${chalk}; word-break: break-all }
article { position: relative; min-height: 1040px; padding: 40px 48px 110px }
article + article { page-break-before: always }
header { display: flex; justify-content: space-between; gap: 16px; padding-bottom: 8px; margin-bottom: 16px; border-bottom: 4px solid ${ink} }
header b { font-size: 15px }
header span, footer > b { flex: none }
footer { position: absolute; left: 48px; right: 48px; bottom: 20px; display: flex; align-items: flex-end; gap: 24px; padding-top: 8px; border-top: 1px solid ${edge}; font-size: 10px; line-height: 13px; color: ${muted} }
h2 { display: flex; align-items: center; gap: 12px; height: 44px; padding-top: 10px; font-size: 15px }
h2::after { content: ""; flex: 1; border-top: 2px solid ${chalk} }
.title, .signal .lead, .photo .body, .storm .body { font-weight: 700 }
.small { color: ${muted} }
.overview { display: flex; gap: 20px; padding-top: 14px }
.overview > svg { flex: none; width: ${DIAGRAM_SIZE}px; height: ${DIAGRAM_SIZE}px; background: ${ground} }
.overview > div { flex: 1; display: flex; flex-direction: column; gap: 8px }
.peak { padding: 8px 14px; border: 1px solid ${edge}; border-bottom-width: 3px; border-radius: 3px 3px 12px 12px }
.key { margin-top: auto }
.key svg { width: 18px; height: 18px; margin: 1px 6px 1px 0; vertical-align: middle }
.signal { padding: 10px 0 0 30px }
.signal > svg, .storm > svg { float: left; width: 21px; height: 21px; margin-left: -30px }
.changed { background: ${cautionTint} }
main > .source { margin-left: 30px }
.source { padding: 3px 0 3px 12px; border-left: 2px solid ${edge} }
.storm { padding: 3px 0 3px 30px; border-bottom: 1px solid ${edge} }
.photos { display: flex; justify-content: space-between; padding-bottom: 14px }
.photo { width: ${PHOTO_WIDTH}px }
.photo img { display: block; width: 100%; height: ${PHOTO_HEIGHT}px; margin-bottom: 5px; object-fit: contain; background: ${ground} }
`,
};

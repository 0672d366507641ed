import { Palettes } from "../Theme";

function luminance(hex) {
  const [r, g, b] = [1, 3, 5].map((at) => {
    const share = parseInt(hex.slice(at, at + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const TONES = ["chalk", "good", "caution", "bad", "muted"];
const PAIRS = [
  ...["ink", ...TONES].flatMap((text) => [
    [text, "ground"],
    [text, "surface"],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    ["ink", `${tone}Tint`],
  ]),
  ...["onSlate", "onSlateMuted", "onSlateChalk"].map((text) => [text, "slate"]),
  ["onChalk", "chalk"],
];

test.each(Object.keys(Palettes))("%s text keeps a contrast of 4.5", (name) => {
  const weak = PAIRS.filter((pair) => {
    const [a, b] = pair.map((colour) => luminance(Palettes[name][colour]));
    return Math.max(a / b, b / a) < 4.5;
  });
  expect(weak).toEqual([]);
});

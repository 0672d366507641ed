import { range } from "es-toolkit";

const TAB = "h28v11a6 6 0 0 1-6 6h-16a6 6 0 0 1-6-6z";

function tabs(isWanted: (place: number) => boolean): string {
  return range(3)
    .flatMap((course) =>
      range(course + 1)
        .filter(isWanted)
        .map(
          (at) => `M${34 - course * 16 + at * 32} ${34 + course * 21}${TAB}`,
        ),
    )
    .join("");
}

/** Hailstep's mark, as SVG paths: a hailstone over stepped courses of shingles. */
export const Mark = {
  size: 96,
  step: `M37 16a11 11 0 1 0 22 0a11 11 0 1 0-22 0z${tabs((at) => at === 0)}`,
  rest: tabs((at) => at > 0),
};

export const territories = {
  changes: {},
  codes: {
    outline_crosses:
      "The outline crosses itself. Move or remove a corner to untangle it.",
    outline_empty: "The outline holds no ground. Spread its corners out.",
    outline_hole_outside: "A hole lies outside the outline. Move or remove it.",
    outline_too_detailed: "An outline can have up to 5,000 corners.",
    outlines_too_large:
      "These outlines have too many corners together. Save fewer at a time.",
  },
};

export const pins = {
  doNotKnock: "Do not knock",
  changes: {
    movePin: "Pin moved",
    deletePin: "Pin deleted",
    undoDrop: "New pin undone",
    setAddress: "Address changed",
    fillAddress: "Address added",
    markDoNotKnock: "Marked do not knock",
    clearDoNotKnock: "Do not knock cleared",
  },
  codes: {
    pin_kept: "Someone had already worked on this pin, so it stays.",
    pin_marked: "Clear “Do not knock” before deleting this pin.",
    address_kept: "Someone had already given this pin an address, so it stays.",
  },
};

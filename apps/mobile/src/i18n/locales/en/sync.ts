export const sync = {
  left: "%{name} is no longer open to you.",
  unopened: {
    title: "This phone's storage can't be read",
    message:
      "Nothing has been removed. Try again, or restart the phone if this goes on.",
  },
  changes: {},
  codes: {
    storage_full:
      "Not saved: this phone's storage is full. Free some space, then save again.",
    workspace_closed: "Not saved: the workspace was closed. Open it again.",
    unreadable:
      "This version of Hailstep can't read it. Update Hailstep. It is kept until then.",
  },
};

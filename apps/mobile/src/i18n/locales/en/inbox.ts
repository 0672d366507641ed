export const inbox = {
  channel: "Storms and new work",
  open: "Open",
  new: "New",
  unread: { one: "1 unread message", other: "%{count} unread messages" },
  markAll: "Mark all read",
  empty: {
    title: "Nothing yet",
    message:
      "Storm alerts show here, and so do the routes and territories that you are given.",
  },
  route: "New route: %{name}",
  stops: { one: "1 stop", other: "%{count} stops" },
  territory: "New territory: %{name}",
  territoryBody: "It is on your map, with its pins.",
  restore: "A restore stopped partway",
  restoreBody:
    "Old and new data are mixed until the owner restores the backup of %{time} again, or the one made just before the restore.",
  storm: "%{storm} near %{place}",
  touched: {
    customer: "Over a past customer",
    territory: "Touched the territory %{name}",
    watch_area: "Touched the watch area %{name}",
  },
  alerts: {
    title: "Alert settings",
    storms: "Storm alerts",
    stormsHint:
      "Once for each new storm that touches a watch area, a territory or a past customer.",
    mail: "Also by e-mail",
    mailHint: "E-mail reaches you promptly while the app is closed.",
    blocked:
      "This phone blocks Hailstep's notifications. Messages still come to the inbox.",
    unblock: "Open the phone's settings",
  },
};

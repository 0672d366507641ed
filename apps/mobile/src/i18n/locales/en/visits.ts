export const visits = {
  log: "Log outcome",
  chooseAgain: "Other outcome",
  fields: {
    followUpAt: "Follow-up date",
    appointmentAt: "Appointment time",
    name: "Name",
    phone: "Phone",
    note: "Note",
  },
  clash: "Clashes with your %{time} appointment at %{door}",
  history: { title: "Visits", empty: "Nobody has knocked here yet." },
  undo: {
    label: "Undo this visit",
    title: "Undo this visit?",
    message:
      "Its note goes, with any follow-up or deal that it made. The earlier status returns.",
  },
};

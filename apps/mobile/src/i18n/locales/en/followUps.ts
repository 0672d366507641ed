export const followUps = {
  empty: {
    title: "No follow-ups",
    message:
      "Log “Come back” at a door to add one. Appointments show here too.",
  },
  groups: { overdue: "Overdue", today: "Today", upcoming: "Upcoming" },
  quick: {
    evening: "This evening",
    tomorrow: "Tomorrow",
    saturday: "Saturday",
  },
  add: "Add follow-up",
  reschedule: "Reschedule",
  routeToday: "Route today's follow-ups",
  routeName: "Follow-ups, %{date}",
  reminder: {
    channel: "Follow-ups and appointments",
    followUp: "Follow-up at %{time}",
    appointment: "Appointment at %{time}",
    blocked: "This phone blocks Hailstep's reminders.",
    allow: "Allow in settings",
  },
  changes: {
    addFollowUp: "Follow-up added",
    rescheduleFollowUp: "Follow-up rescheduled",
    completeFollowUp: "Follow-up done",
    reopenFollowUp: "Follow-up reopened",
  },
};

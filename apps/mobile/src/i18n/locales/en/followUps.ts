export const followUps = {
  empty: {
    title: "No follow-ups",
    message: "Log “Come back” at a door to add one.",
  },
  changes: {
    addFollowUp: "Follow-up added",
    rescheduleFollowUp: "Follow-up rescheduled",
    completeFollowUp: "Follow-up done",
    reopenFollowUp: "Follow-up reopened",
  },
  codes: {},
};

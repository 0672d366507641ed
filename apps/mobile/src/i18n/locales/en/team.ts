export const team = {
  members: "Members",
  invites: "Invites",
  search: "Find a person",
  nobodyFound: "No member matches",
  offline: "Invites and changes to the team need a connection.",
  notLoaded: "Invites and e-mail addresses didn't load.",
  unnamed: "New member",
  you: "%{name} (you)",
  alone: "It's just you so far. Invite your reps, then give each a territory.",
  noneJoined:
    "Your reps show here once they accept an invite from Menu → Team.",
  territories: { one: "1 territory", other: "%{count} territories" },
  noTerritory: "No territory yet",
  giveTerritory: "Give a territory",
  role: {
    label: "Role",
    rep: "A rep sees the pins in their territories, and those that they add.",
    admin:
      "An admin sees everything, and manages the team, territories and backups.",
    owner:
      "The owner is an admin who can also restore, transfer or delete the workspace.",
    changeAction: "Change role",
    changeTitle: "Change the role of %{name}?",
    change: { admin: "Make admin", rep: "Make rep" },
    changed: "Role changed",
    invitesEnd: "Invites that they sent, and that are still open, are revoked.",
  },
  invite: {
    title: "Invite people",
    single: "Invite",
    emails: "E-mail addresses",
    emailsHint:
      "Type or paste up to %{most}. Each gets a code that works once, for %{days} days.",
    language: "Language of the e-mail",
    send: { one: "Send invite", other: "Send %{count} invites" },
    sent: { one: "1 invite sent", other: "%{count} invites sent" },
    notAddresses: "Not an e-mail address: %{entries}",
    outcome: {
      already_member: "%{email} is on the team already.",
      rate_limited: "%{email} was invited too often. Try again in an hour.",
      mail_failed: "The e-mail to %{email} could not be sent. Try again.",
    },
    pending: "Pending",
    expired: "Expired",
    expires: "%{role} · Until %{date}",
    resend: "Send again",
    resendHint:
      "Sending again makes a new code. The earlier one stops working.",
    revoke: "Revoke invite",
    revoked: "Invite revoked",
  },
  remove: {
    start: "Remove from team",
    title: "Remove %{name}?",
    message:
      "They lose access at once, and their phone drops its copy when it next connects. Their visits and closed deals stay under their name.",
    heir: "Who takes over their routes, follow-ups and deals?",
    withTerritories: "Hand over their territories too",
    action: "Remove",
    done: "%{name} was removed",
    handingOver: "Handing over their work",
    notHandedOver:
      "Some of their routes, follow-ups and deals may still be theirs. Open each one to give it to someone else.",
  },
  accept: {
    title: "Accept invite",
    intro:
      "Your invite e-mail holds a code. It signs you in and adds you to the team.",
    code: "Invite code",
    codeHint: "Paste the code or its link.",
    action: "Join the team",
    invalidHint:
      "It has expired, been used or been revoked. Ask your admin for a new one. If you have joined already, sign in with your e-mail.",
    joined: "You joined %{name}",
    switchTitle: "Switch account?",
    switchMessage:
      "This invite is for %{email}, and you are signed in as %{current}. Accepting signs that account out. Its unsent work stays on this phone.",
    switchAction: "Switch and join",
  },
  codes: {
    invite_invalid: "Invite no longer valid",
    invite_for_another: "This invite is for another account.",
    invite_accepted:
      "That invite has been accepted. Remove the member instead.",
    invite_code_invalid: "Enter the 20 letters and digits from the e-mail",
    too_many_invites: "Invite up to 50 people at a time",
    owner_stays: "The owner can't be demoted or removed.",
  },
};

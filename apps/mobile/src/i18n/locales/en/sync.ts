export const sync = {
  headline: {
    synced: "Synced",
    updating: "Updating",
    sending: { one: "Sending 1 change", other: "Sending %{count} changes" },
    offline: "Offline – nothing queued",
    queued: {
      one: "Offline – 1 change queued",
      other: "Offline – %{count} changes queued",
    },
    paused: {
      one: "Paused – 1 change queued",
      other: "Paused – %{count} changes queued",
    },
    behind: "Not up to date",
    notices: { one: "1 change to review", other: "%{count} changes to review" },
    failed: { one: "1 change failed", other: "%{count} changes failed" },
    signed_out: "Sign in again to sync",
    not_member: "Not syncing",
  },
  advice: {
    synced: "Your team has all of your work, and you have theirs.",
    updating: "Fetching what is new. You can keep working.",
    sending: "Your work is saved on this phone, and is on its way.",
    offline:
      "Keep working. What you save stays on this phone, and goes out when the signal is back.",
    queued:
      "Your work is saved on this phone. It goes out by itself when the signal is back.",
    paused:
      "The workspace is busy with a restore or recount. Your work is saved, and goes out afterward.",
    behind:
      "Our server is not sending some of your team's work, so the map and lists may lack it. This phone keeps trying, and your own work is safe.",
    notices: "Your work was sent, but not all of it landed as you entered it.",
    failed:
      "Nothing is lost. A failed change stays on this phone until you retry or discard it.",
    signed_out:
      "Your sign-in has ended. Nothing is lost: your work stays on this phone, and goes out once you sign in.",
    not_member:
      "This workspace is no longer open to you. Your unsent work stays on this phone.",
  },
  open: "Opens the Sync screen",
  lastSync: "Last sync",
  never: "Not yet",
  now: "Sync now",
  retryAll: "Retry all",
  groups: {
    failed: "Failed",
    held: "Waiting behind a failed change",
    notices: "To review",
    waiting: "Waiting",
  },
  failedCount: { one: "1 failed", other: "%{count} failed" },
  failed: "Not sent.",
  tryingAgain: "Trying again (%{made} of %{most} tries used).",
  unknownChange: "A change from another version",
  openPin: "Open pin",
  understood: "Got it",
  discard: {
    title: "Discard this change?",
    message: "Your team will never get it. This can't be undone.",
    action: "Discard",
  },
  storage: {
    used: "Storage used",
    hint: "Pins, history and storms are kept on this phone for work without signal.",
    free: "Free up space",
    question: "Free up space?",
    whatGoes:
      "Places you only looked at, and workspaces that are not open, will need a signal to load again. Unsent work stays.",
    freed: "Freed %{size}",
    allNeeded: "All that is stored is needed for work without signal",
  },
  left: "%{name} is no longer open to you.",
  unopened: {
    title: "This phone's storage can't be read",
    message:
      "Nothing has been removed. Try again, or restart the phone if this goes on.",
  },
  codes: {
    storage_full:
      "Not saved: this phone's storage is full. Free some space, then save again.",
    workspace_closed: "Not saved: the workspace was closed. Open it again.",
    unreadable:
      "This version of Hailstep can't read it. Update Hailstep. It is kept until then.",
  },
};

import type { Subject } from "../core";
import { acceptInvite } from "./acceptInvite";
import { changeRole } from "./changeRole";
import { copyName } from "./copyName";
import { handOver } from "./handOver";
import { listTeam } from "./listTeam";
import { removeMember } from "./removeMember";
import { revokeInvite } from "./revokeInvite";
import { sendInvites } from "./sendInvites";

export const team = {
  calls: {
    listTeam,
    sendInvites,
    revokeInvite,
    acceptInvite,
    changeRole,
    removeMember,
  },
  // Fifty mails can take a slow mail server more than the usual minute.
  callOptions: { sendInvites: { timeoutSeconds: 180 } },
  jobs: [handOver],
  triggers: [copyName],
} satisfies Subject;

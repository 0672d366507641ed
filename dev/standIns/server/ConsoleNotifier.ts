import type { Notifier } from "@hailstep/functions/src/inbox";

export function createConsoleNotifier(): Notifier {
  return {
    async send(userId, { content }) {
      console.log(`Push to ${userId}: ${JSON.stringify(content)}`);
    },
  };
}

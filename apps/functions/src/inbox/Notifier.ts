import type { Message } from "@hailstep/domain";

/** The server's half of push. A phone's half is `register()`. */
export type Notifier = {
  send(userId: string, message: Message): Promise<void>;
};

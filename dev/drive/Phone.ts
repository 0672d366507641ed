import { FORMAT } from "@hailstep/domain";
import type {
  CallInput,
  CallName,
  CallOutput,
  ChangeName,
  Payload,
} from "@hailstep/domain";
import { userFor } from "@hailstep/functions/src/accounts/Users";
import { answerCall, userRef } from "@hailstep/functions/src/core";
import type { Server } from "@hailstep/functions/src/core";
import { handlers } from "@hailstep/functions/src/Subjects";
import type { PushResult, SentChange } from "@hailstep/sync";
import { randomUUID } from "node:crypto";

export type Person = { id: string; email: string };

type MakeChange<Result> = <N extends ChangeName>(
  name: N,
  payload: Payload<N>,
  more?: Partial<SentChange>,
) => Result;

/** What a member's phone would send, given straight to the server's handlers. */
export type Phone = Person & {
  call<N extends CallName>(
    name: N,
    input?: Omit<CallInput<N>, "workspaceId">,
  ): Promise<CallOutput<N>>;
  change: MakeChange<SentChange>;
  push(changes: { id: string }[]): Promise<PushResult[]>;
  /** Makes one change and pushes it. */
  save: MakeChange<Promise<PushResult>>;
};

export function callAs<N extends CallName>(
  server: Server,
  userId: string | null,
  name: N,
  input: unknown = {},
): Promise<CallOutput<N>> {
  const caller = { userId, address: "127.0.0.1" };
  return answerCall<N>(server, handlers, name, input, caller);
}

export async function addUser(
  server: Server,
  displayName: string,
  email = `${randomUUID()}@example.com`,
): Promise<Person> {
  const { id } = await userFor(server, email);
  await userRef(server.db, id).update({ displayName });
  return { id, email };
}

export function phoneOf(
  server: Server,
  { id, email }: Person,
  workspaceId: string,
): Phone {
  const deviceId = randomUUID();
  const change: Phone["change"] = (name, payload, more) => ({
    id: randomUUID(),
    format: FORMAT,
    name,
    payload,
    baseVersion: 0,
    deviceId,
    madeAt: server.now().toISOString(),
    ...more,
  });
  const call: Phone["call"] = (name, input) =>
    callAs(server, id, name, { workspaceId, ...input });
  const push: Phone["push"] = async (changes) =>
    (await call("pushChanges", { authorId: id, changes })).results;
  const save: Phone["save"] = async (name, payload, more) =>
    (await push([change(name, payload, more)]))[0] as PushResult;
  return { id, email, call, change, push, save };
}

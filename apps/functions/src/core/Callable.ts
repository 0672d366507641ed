import { calls, isAdmin } from "@hailstep/domain";
import type {
  Call,
  CallName,
  CallOutput,
  Calls,
  Membership,
  Workspace,
} from "@hailstep/domain";
import type { CallableRequest } from "firebase-functions/v2/https";
import type { z } from "zod";
import { userRef } from "./Paths";
import { Refusal } from "./Refusal";
import type { Server } from "./Server";
import { readStanding } from "./Workspaces";

type Caller = { userId: string | null; address: string };

type AnyoneContext = Server & Caller;
export type UserContext = AnyoneContext & { userId: string };
type Standing = {
  membership: Membership;
  workspace: Workspace;
  /** The database's clock when those two were read, in milliseconds. */
  admittedAt: number;
};
export type MemberContext = UserContext & Standing;

type Contexts = {
  anyone: AnyoneContext;
  user: UserContext;
  member: MemberContext;
  admin: MemberContext;
  owner: MemberContext;
};

export type Handler<N extends CallName> = (
  input: z.output<Calls[N]["input"]>,
  context: Contexts[Calls[N]["access"]],
) => Promise<CallOutput<N>>;
export type Handlers<Names extends CallName> = { [N in Names]: Handler<N> };

type AnyHandler = (input: unknown, context: AnyoneContext) => Promise<unknown>;

export function callerOf({
  auth,
  rawRequest,
}: Pick<CallableRequest, "auth" | "rawRequest">): Caller {
  // Anyone can make an account with another provider, if one is left on.
  const isOurs = auth?.token.firebase.sign_in_provider === "custom";
  // Only the last hop is added by Google. The caller chooses the others.
  const hops = rawRequest.header("x-forwarded-for")?.split(",");
  return {
    userId: isOurs ? auth.uid : null,
    address: hops?.at(-1)?.trim() ?? rawRequest.socket.remoteAddress ?? "",
  };
}

/** The caller's standing as it is now, or a refusal where they have none. */
export async function admitMember(
  { db }: Server,
  workspaceId: string,
  userId: string,
): Promise<Standing> {
  const ids = { workspaceId, userId };
  const { membership, workspace, readAt } = await readStanding(db, ids);
  if (!membership?.active || !workspace || workspace.deletedAt) {
    throw new Refusal("not_member");
  }
  return { membership, workspace, admittedAt: readAt };
}

async function admit(
  server: Server,
  { access }: Call,
  input: unknown,
  { userId }: Caller,
): Promise<Partial<MemberContext>> {
  if (access === "anyone") return {};
  if (!userId) throw new Refusal("signed_out");
  if (access === "user") {
    // A deleted user's token stays good for up to an hour.
    const user = await userRef(server.db, userId).get();
    if (!user.exists) throw new Refusal("signed_out");
    return {};
  }

  const { workspaceId } = input as { workspaceId: string };
  const standing = await admitMember(server, workspaceId, userId);
  const { membership } = standing;
  if (access === "owner" && membership.role !== "owner") {
    throw new Refusal("owner_only");
  }
  if (access === "admin" && !isAdmin(membership)) {
    throw new Refusal("admins_only");
  }
  return standing;
}

/** The one way into a handler: parsing, identity, Membership and role. */
export async function answerCall<N extends CallName>(
  server: Server,
  handlers: Handlers<N>,
  name: N,
  data: unknown,
  caller: Caller,
): Promise<CallOutput<N>> {
  const call: Call = calls[name];
  const input = call.input.safeParse(data);
  if (!input.success) throw new Refusal("malformed");
  const admitted = await admit(server, call, input.data, caller);
  const handler = handlers[name] as unknown as AnyHandler;
  const reply = await handler(input.data, {
    ...server,
    ...caller,
    ...admitted,
  });
  // Parsing drops whatever the contract does not name.
  return call.output.parse(reply) as CallOutput<N>;
}

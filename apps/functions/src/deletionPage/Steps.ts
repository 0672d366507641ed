import { isTypedName } from "@hailstep/domain";
import type {
  CallInput,
  CallName,
  CallOutput,
  Language,
  Reason,
} from "@hailstep/domain";
import { randomUUID } from "node:crypto";
import { z } from "zod";
import { Refusal, logFault } from "../core";

/** Makes a call as the app would, with every check that the app's calls meet. */
export type CallAs = <N extends CallName>(
  userId: string | null,
  name: N,
  input: CallInput<N>,
) => Promise<CallOutput<N>>;

const text = z.string().optional().catch(undefined);

/** Each step posts the earlier ones' fields again, so no session is kept. */
export const formSchema = z
  .object({ email: text, attemptId: text, code: text, typedName: text })
  .catch({});
export type Form = z.infer<typeof formSchema>;

export type Step = {
  /** The field to fill in next, or null once the data is deleted. */
  asks: "email" | "code" | "typedName" | null;
  form: Form;
  workspaceName?: string;
  refused?: Reason;
};

/** An owner's workspaces go first, each once its name has been typed. */
async function deleteAll(call: CallAs, form: Form): Promise<Step> {
  const { email = "", code = "", attemptId, typedName } = form;
  const proof = { email, code, attemptId };
  const { user } = await call(null, "verifyCode", proof);
  const { workspaces } = await call(user.id, "listWorkspaces", {});
  const owned = workspaces.filter((w) => w.role === "owner" && !w.deletedAt);

  const [first] = owned;
  const isNamed = first && typedName && isTypedName(typedName, first.name);
  if (isNamed) {
    await call(user.id, "deleteWorkspace", {
      workspaceId: first.id,
      typedName,
    });
  }
  const next = owned[isNamed ? 1 : 0];
  if (next) {
    const refused = typedName && !isNamed ? "typed_wrong" : undefined;
    return {
      asks: "typedName",
      form: proof,
      workspaceName: next.name,
      refused,
    };
  }
  await call(user.id, "deleteAccount", { typedEmail: user.email });
  return { asks: null, form: {} };
}

export async function nextStep(
  call: CallAs,
  form: Form,
  language: Language,
): Promise<Step> {
  const { email, attemptId } = form;
  if (email === undefined) return { asks: "email", form: {} };
  try {
    if (attemptId) return await deleteAll(call, form);
    await call(null, "requestCode", { email, language });
    return { asks: "code", form: { email, attemptId: randomUUID() } };
  } catch (error) {
    const isRefusal = error instanceof Refusal;
    if (!isRefusal) logFault("A deletion from the web page failed", error);
    const refused = isRefusal ? error.reason : "server_error";
    return attemptId && ["code_wrong", "malformed"].includes(refused)
      ? { asks: "code", form: { email, attemptId }, refused: "code_wrong" }
      : { asks: "email", form: { email }, refused };
  }
}

import { LOCK_MINUTES } from "@hailstep/domain";
import { addMinutes } from "date-fns/addMinutes";
import { Refusal } from "../core";
import type { Handler } from "../core";
import { stepSignIn } from "./SignInState";
import { signIn, userFor } from "./Users";

const MAX_WRONG = 5;

/** A guess is answered only once it is counted, so parallel ones gain nothing. */
export const verifyCode: Handler<"verifyCode"> = async (input, context) => {
  const { email, code, attemptId } = input;
  const { now, keyedHash } = context;
  const repeatHash = attemptId ? keyedHash("repeat", code, attemptId) : null;
  const state = await stepSignIn(context, email, (held) => {
    if (held.codeUntil <= now().getTime()) throw new Refusal("code_expired");
    if (!held.codeHash) {
      if (repeatHash && repeatHash === held.repeatHash) return held;
      throw new Refusal("code_expired");
    }
    const spent = {
      ...held,
      codeHash: null,
      repeatHash: null,
      wrong: 0,
      lockedUntil: 0,
    };
    if (held.codeHash === keyedHash("code", email, code)) {
      return { ...spent, repeatHash };
    }
    const wrong = held.wrong + 1;
    return wrong < MAX_WRONG
      ? { ...held, wrong }
      : { ...spent, lockedUntil: addMinutes(now(), LOCK_MINUTES).getTime() };
  });

  if (state.wrong > 0) throw new Refusal("code_wrong");
  if (state.lockedUntil > 0) throw new Refusal("email_locked");
  return signIn(context, await userFor(context, email));
};

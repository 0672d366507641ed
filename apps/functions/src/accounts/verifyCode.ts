import { LOCK_MINUTES } from "@hailstep/domain";
import { addMinutes } from "date-fns/addMinutes";
import { Refusal } from "../core";
import type { Handler } from "../core";
import { stepSignIn } from "./SignInState";
import { signIn, userFor } from "./Users";

const MAX_WRONG = 5;

/** A guess is answered only once it is counted, so parallel ones gain nothing. */
export const verifyCode: Handler<"verifyCode"> = async (input, context) => {
  const { email, code } = input;
  const { now, keyedHash } = context;
  const state = await stepSignIn(context, email, (held) => {
    if (!held.codeHash || held.codeUntil <= now().getTime()) {
      throw new Refusal("code_expired");
    }
    const spent = { ...held, codeHash: null, wrong: 0, lockedUntil: 0 };
    if (held.codeHash === keyedHash("code", email, code)) return spent;
    const wrong = held.wrong + 1;
    return wrong < MAX_WRONG
      ? { ...held, wrong }
      : { ...spent, lockedUntil: addMinutes(now(), LOCK_MINUTES).getTime() };
  });

  if (state.wrong > 0) throw new Refusal("code_wrong");
  if (state.lockedUntil > 0) throw new Refusal("email_locked");
  return signIn(context, await userFor(context, email));
};

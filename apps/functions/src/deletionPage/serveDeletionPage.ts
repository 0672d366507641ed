import type { HttpsFunction } from "firebase-functions/v2/https";
import { answerCall, callerOf } from "../core";
import type { Server } from "../core";
import { handlers } from "../Subjects";
import { pageOf } from "./Page";
import { formSchema, nextStep } from "./Steps";
import type { CallAs } from "./Steps";

const HEADERS = {
  "cache-control": "no-store",
  "content-security-policy":
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
};

/** The web page on which someone deletes their data without the app. */
export async function serveDeletionPage(
  server: Server,
  ...[request, response]: Parameters<HttpsFunction>
): Promise<void> {
  const { address } = callerOf({ rawRequest: request });
  const call: CallAs = (userId, name, input) =>
    answerCall(server, handlers, name, input, { userId, address });
  const language = request.acceptsLanguages("en", "es") === "es" ? "es" : "en";
  const form = formSchema.parse(request.method === "POST" ? request.body : {});
  const step = await nextStep(call, form, language);
  response.set(HEADERS).send(pageOf(step, language));
}

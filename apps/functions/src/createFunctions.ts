import type { CallName } from "@hailstep/domain";
import { once } from "es-toolkit";
import { onDocumentWritten } from "firebase-functions/v2/firestore";
import { onCall, onRequest } from "firebase-functions/v2/https";
import { onSchedule } from "firebase-functions/v2/scheduler";
import { answerCall, callerOf, createServer, rethrowUnquoted } from "./core";
import type { Services } from "./core";
import { serveDeletionPage } from "./deletionPage/serveDeletionPage";
import { JOB_TIMEOUT_SECONDS, runJob } from "./jobs";
import { handlers, jobKinds, subjects } from "./Subjects";

/** Every Cloud Function, by the name that it is deployed under. */
export function createFunctions(services: Services): Record<string, unknown> {
  // Secrets are readable only once a function runs, not while it is listed.
  const server = once(() => createServer(services));
  const common = { secrets: services.secrets, memory: "512MiB" } as const;
  const functions: Record<string, unknown> = {};

  for (const subject of subjects) {
    for (const name of Object.keys(subject.calls) as CallName[]) {
      functions[name] = onCall(
        { ...common, ...subject.callOptions?.[name] },
        (request) =>
          answerCall(
            server(),
            handlers,
            name,
            request.data,
            callerOf(request),
          ).catch((error: unknown) => rethrowUnquoted(name, error)),
      );
    }
    for (const { name, schedule, run } of subject.schedules ?? []) {
      functions[name] = onSchedule({ ...common, schedule }, () =>
        run(server()),
      );
    }
    for (const { name, document, run } of subject.triggers ?? []) {
      functions[name] = onDocumentWritten(
        { ...common, document, retry: true },
        ({ data }) => data && run(data, server()),
      );
    }
  }

  functions.deleteMyData = onRequest(common, (request, response) =>
    serveDeletionPage(server(), request, response),
  );
  functions.runJob = onDocumentWritten(
    {
      ...common,
      document: "jobs/{jobId}",
      memory: "2GiB",
      concurrency: 4,
      timeoutSeconds: JOB_TIMEOUT_SECONDS,
    },
    ({ data, params }) =>
      data?.after.get("state") === "queued" &&
      runJob(server(), jobKinds, params.jobId),
  );
  return functions;
}

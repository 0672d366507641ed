import type { CallName, CallOutput } from "@hailstep/domain";
import type { Server } from "@hailstep/functions/src/core";
import { runJob } from "@hailstep/functions/src/jobs";
import { jobKinds } from "@hailstep/functions/src/Subjects";
import type { Firestore } from "firebase-admin/firestore";
import { addCompany } from "./Company";
import type { Company } from "./Company";
import { addUser, callAs, phoneOf } from "./Phone";
import type { Person, Phone } from "./Phone";

/** The server's real code in this process, for samples, tests and benchmarks. */
export type Driver = {
  server: Server;
  db: Firestore;
  call<N extends CallName>(
    userId: string | null,
    name: N,
    input?: unknown,
  ): Promise<CallOutput<N>>;
  addUser(displayName: string, email?: string): Promise<Person>;
  addCompany(name?: string, founder?: Person): Promise<Company>;
  phoneOf(person: Person, workspaceId: string): Phone;
  advance(ms: number): void;
  setClock(time: string | number | Date): void;
  /** Does the trigger's work. With `steps`, takes only that many of each job. */
  runJobs(steps?: number): Promise<void>;
};

export function createDriver(given: Server): Driver {
  let offset = 0;
  const now = (): Date => new Date(given.now().getTime() + offset);
  const server = { ...given, now };
  const queued = server.db.collection("jobs").where("state", "==", "queued");
  return {
    server,
    db: server.db,
    call: (userId, name, input) => callAs(server, userId, name, input),
    addUser: (name, email) => addUser(server, name, email),
    addCompany: (name, founder) => addCompany(server, name, founder),
    phoneOf: (person, workspaceId) => phoneOf(server, person, workspaceId),
    advance: (ms) => void (offset += ms),
    setClock(time) {
      offset = new Date(time).getTime() - given.now().getTime();
    },
    async runJobs(steps = Infinity) {
      for (let step = 0; step < steps; step++) {
        const { docs } = await queued.get();
        if (docs.length === 0) return;
        for (const { id } of docs) {
          await runJob(server, jobKinds, id, steps < Infinity ? 0 : undefined);
        }
      }
    },
  };
}

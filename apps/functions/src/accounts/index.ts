import type { Subject } from "../core";
import { createWorkspace } from "./createWorkspace";
import { listWorkspaces } from "./listWorkspaces";
import { requestCode } from "./requestCode";
import { verifyCode } from "./verifyCode";

export const accounts = {
  calls: { requestCode, verifyCode, listWorkspaces, createWorkspace },
} satisfies Subject;

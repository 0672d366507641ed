import type { CallInput, Import } from "@hailstep/domain";
import {
  guessPlan,
  likeliestSheet,
  openFile,
  sendImport,
  startImport,
} from "@hailstep/file-formats";
import type { ImportCall, Survey } from "@hailstep/file-formats";
import { useQueryClient } from "@tanstack/react-query";
import { v4 as uuid } from "uuid";
import { describeImportError, pausing } from "../../lib/addresses/Reading";
import { Failure } from "../../lib/Failure";
import { callServer } from "../../lib/firebase/Calls";
import { setSending, useImports } from "../../stores/Imports";
import type { Draft, OpenedFile } from "../../stores/Imports";
import { useMember } from "../sync";
import { useServices } from "../useServices";

/** A part of a county's file is a few megabytes. */
const PART_TIMEOUT_MS = 180_000;

type Importing = {
  /** Asks for a file and makes it the draft. False where none is picked. */
  pick(): Promise<boolean>;
  /** Resolves with the import's id. Sending goes on, whatever screen is open. */
  start(draft: Draft, survey: Survey): Promise<string>;
  /** Takes up a broken import, and asks for its file again if the app was closed. */
  resume(record: Import): Promise<void>;
};

export function useImporting(): Importing {
  const { firebase, pickFile } = useServices();
  const { workspaceId } = useMember();
  const queries = useQueryClient();
  const call: ImportCall = (name, input) =>
    callServer(
      firebase,
      name,
      { ...input, workspaceId } as CallInput<typeof name>,
      name === "sendImportPart" ? PART_TIMEOUT_MS : undefined,
    );
  const refresh = (): Promise<unknown> =>
    Promise.all(
      ["readImport", "listImports"].map((name) =>
        queries.invalidateQueries({ queryKey: [name] }),
      ),
    );

  async function open(): Promise<OpenedFile | null> {
    const file = await pickFile();
    return file && { file, sheets: await openFile(file) };
  }

  async function send(record: Import, opened: OpenedFile): Promise<void> {
    const report = (share: number): void =>
      setSending(record.id, { opened, share });
    report(0);
    try {
      await sendImport(call, record, opened.sheets, pausing(report));
      await refresh();
      setSending(record.id);
    } catch (error) {
      setSending(record.id, {
        opened,
        share: 0,
        failure: describeImportError(error),
      });
      await refresh();
    }
  }

  return {
    async pick() {
      const opened = await open();
      if (!opened) return false;
      const plan = guessPlan(opened.file.name, likeliestSheet(opened.sheets));
      useImports.setState({ draft: { ...opened, plan, id: uuid() } });
      return true;
    },
    async start({ file, sheets, plan }, survey) {
      const record = await startImport(call, uuid(), { file, plan, survey });
      void send(record, { file, sheets });
      void refresh();
      return record.id;
    },
    async resume(record) {
      const opened =
        useImports.getState().sendings[record.id]?.opened ?? (await open());
      if (!opened) return;
      if (opened.file.size !== record.source?.size) {
        throw new Failure("import_other_file", { name: record.name });
      }
      void send(record, opened);
    },
  };
}

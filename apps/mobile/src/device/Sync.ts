import AsyncStorage from "@react-native-async-storage/async-storage";
import { noop } from "es-toolkit";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import type { SyncServices } from "../lib/sync/Services";

const TASK = "send-queued-work";
/** The shortest that the systems allow, in minutes. They may wait far longer. */
const INTERVAL = 15;

export const syncServices: SyncServices = {
  store: AsyncStorage,
  runInBackground(work) {
    defineTask(TASK, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    // Where the system refuses, queues still drain whenever the app is open.
    registerTaskAsync(TASK, { minimumInterval: INTERVAL }).catch(noop);
  },
};

import { create } from "zustand";
import { t } from "../i18n";
import { describeError } from "../lib/Failure";

type ToastAction = { label: string; onPress(): void };

type Question = {
  title: string;
  message: string;
  /** The verb on the button that goes ahead. */
  action: string;
  destructive?: boolean;
};

type Feedback = {
  toast: { count: number; text: string; action?: ToastAction } | null;
  question: (Question & { answer(yes: boolean): void }) | null;
  /** How much of the screen's bottom a toast must leave uncovered. */
  clearance: number;
  /** How much more, for what lies along the bottom of a map. */
  lift: number;
  openSheets: number;
};

export const useFeedback = create<Feedback>(() => ({
  toast: null,
  question: null,
  clearance: 0,
  lift: 0,
  openSheets: 0,
}));

export function toast(text: string, action?: ToastAction): void {
  useFeedback.setState((shown) => ({
    toast: { count: (shown.toast?.count ?? 0) + 1, text, action },
  }));
}

export function hideToast(): void {
  useFeedback.setState({ toast: null });
}

export function countSheet(change: 1 | -1): void {
  useFeedback.setState(({ openSheets }) => ({
    openSheets: openSheets + change,
  }));
}

/** With an action it stays longer, as it may come after a long wait. */
export function toastError(error: unknown): void {
  toast(describeError(error), {
    label: t("common.dismiss"),
    onPress: hideToast,
  });
}

export function offerUndo(text: string, undo: () => Promise<unknown>): void {
  toast(text, {
    label: t("common.undo"),
    onPress: () => undo().catch(toastError),
  });
}

/** Asks in a dialog, and resolves with whether the user went ahead. */
export function confirm(question: Question): Promise<boolean> {
  useFeedback.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useFeedback.setState({ question: null });
      resolve(yes);
    };
    useFeedback.setState({ question: { ...question, answer } });
  });
}

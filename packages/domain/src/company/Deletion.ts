import { addHours } from "date-fns/addHours";

export const TAKE_BACK_DAYS = 30;

/** When a deleted workspace can no longer be taken back. */
export function purgeTime(deletedAt: string): Date {
  return addHours(deletedAt, TAKE_BACK_DAYS * 24);
}

/** A phone's keyboard changes case, spaces and quotation marks by itself. */
function plain(text: string): string {
  return text
    .normalize("NFC")
    .toLowerCase()
    .replace(/[\s'"‘’“”]/g, "");
}

/** Whether what was typed to confirm a deletion is the name asked for. */
export function isTypedName(typed: string, name: string): boolean {
  return plain(typed) === plain(name);
}

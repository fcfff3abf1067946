import { create } from "zustand";
import { announce } from "../access/announce";

export interface Notice {
  text: string;
  /** A notice with Undo has no time limit: it stays until it is cleared. */
  onUndo?: () => void;
}

const PLAIN_NOTICE_MS = 4000;

export const useNotice = create<Notice | null>(() => null);

let expiry: ReturnType<typeof setTimeout> | undefined;

export function clearNotice(): void {
  clearTimeout(expiry);
  useNotice.setState(null, true);
}

/** For when the student moves on. An offer to undo stays. */
export function clearPlainNotice(): void {
  if (!useNotice.getState()?.onUndo) clearNotice();
}

export function showNotice(notice: Notice): void {
  clearTimeout(expiry);
  useNotice.setState(notice, true);
  announce(notice.text);
  if (!notice.onUndo) expiry = setTimeout(clearNotice, PLAIN_NOTICE_MS);
}

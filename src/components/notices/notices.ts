import { useLayoutEffect } from "react";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { announce } from "../access/announce";

export interface Notice {
  text: string;
  /** A notice with Undo has no time limit: it stays until it is cleared. */
  onUndo?: () => void;
}

const NEWS_MS = 4000;

const useNotices = create(() => ({ notice: null as Notice | null, isNews: false, openForms: 0 }));

let expiry: ReturnType<typeof setTimeout> | undefined;

export const clearNotice = () => useNotices.setState({ notice: null });

/** For when the student moves on. An offer to undo stays. */
export const clearPlainNotice = () => useNotices.setState({ isNews: false });

export function showNotice(notice: Notice): void {
  useNotices.setState({ notice, isNews: true });
  announce(notice.text);
  clearTimeout(expiry);
  expiry = setTimeout(clearPlainNotice, NEWS_MS);
}

/** A form would not follow an Undo, and would save the undone values back. The offer returns after it. */
export function useWithoutUndo(): void {
  useLayoutEffect(() => {
    const count = (step: number) =>
      useNotices.setState(({ openForms }) => ({ openForms: openForms + step }));
    count(1);
    return () => count(-1);
  }, []);
}

export const useShownNotice = (): Notice | null =>
  useNotices(
    useShallow(({ notice, isNews, openForms }) => {
      if (notice?.onUndo && openForms === 0) return notice;
      return notice && isNews ? { text: notice.text } : null;
    }),
  );

/** How much of the screen's foot the notice takes, with its margins. */
export const useNoticeRoom = create<number>(() => 0);

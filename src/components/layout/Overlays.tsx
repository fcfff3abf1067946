import type { ReactNode } from "react";
import { NoticeHost } from "../notices/NoticeHost";
import { SheetHost } from "../sheets/SheetHost";

/** Lets notices, and sheets above them, show over what it holds. */
export function Overlays({ children }: { children: ReactNode }) {
  return (
    <SheetHost>
      {children}
      <NoticeHost />
    </SheetHost>
  );
}

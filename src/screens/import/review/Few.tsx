import { useState, type ReactNode } from "react";
import { LinkButton } from "../../../components/buttons/LinkButton";
import { CardSlice } from "../../../components/rows/CardSlice";
import { t } from "../../../translations";

const FIRST = 5;
const PAGE = 20;

/** A card's rows of one kind: the first few, and more on request. */
export function Few<T>({ of, children }: { of: readonly T[]; children: (one: T) => ReactNode }) {
  const [shown, setShown] = useState(FIRST);
  return (
    <>
      {of.slice(0, shown).map((one, at) => (
        <CardSlice key={at}>{children(one)}</CardSlice>
      ))}
      {of.length > shown && (
        <CardSlice>
          <LinkButton
            label={t("common.showMore", { count: of.length - shown })}
            onPress={() => setShown(shown + PAGE)}
            className="px-gutter"
          />
        </CardSlice>
      )}
    </>
  );
}

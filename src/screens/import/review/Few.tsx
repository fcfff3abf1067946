import { useState, type ReactNode } from "react";
import { LinkButton } from "../../../components/buttons/LinkButton";
import { CardSlice } from "../../../components/rows/CardSlice";
import { t } from "../../../translations";

const PAGE = 20;

interface Props<T> {
  of: readonly T[];
  first?: number;
  children: (one: T) => ReactNode;
}

/** A card's rows of one kind: the first few, and more on request. */
export function Few<T>({ of, first = 5, children }: Props<T>) {
  const [shown, setShown] = useState(first);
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

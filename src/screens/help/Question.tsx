import { useState } from "react";
import { Tappable } from "../../components/buttons/Tappable";
import { Icon } from "../../components/icons/Icon";
import { RowText } from "../../components/rows/RowText";
import { AppText } from "../../components/text/AppText";

export function Question({ question, answer }: { question: string; answer: string }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable
        role="button"
        aria-label={question}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="min-h-row flex-row items-center gap-3 px-gutter py-2 active:opacity-60"
      >
        <RowText title={question} />
        <Icon name={open ? "chevron-up" : "chevron-down"} />
      </Tappable>
      {open && (
        <AppText color="muted" className="px-gutter pb-gutter">
          {answer}
        </AppText>
      )}
    </>
  );
}

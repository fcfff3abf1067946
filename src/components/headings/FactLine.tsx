import { Fragment } from "react";
import type { ColorName } from "../../theme/colors";
import { AppText } from "../text/AppText";

export interface Fact {
  text: string;
  /** Makes it bold, in this colour. */
  stress?: ColorName;
}

const withNumberJoined = (text: string) => text.replace(/^([\d.]+) /, "$1\u00a0");

/** A heading's second line: short facts with dots between them. */
export function FactLine({ facts }: { facts: Fact[] }) {
  return (
    <AppText variant="small" color="muted" className="shrink">
      {facts.map(({ text, stress }, at) => (
        <Fragment key={at}>
          {at > 0 && "\u00a0· "}
          {stress ? (
            <AppText variant="label" color={stress}>
              {withNumberJoined(text)}
            </AppText>
          ) : (
            withNumberJoined(text)
          )}
        </Fragment>
      ))}
    </AppText>
  );
}

import { Icon } from "../icons/Icon";
import { AppText } from "../text/AppText";
import { Card } from "./Card";

/** Says why something could not be done. */
export function CauseCard({ cause }: { cause: string }) {
  return (
    <Card role="alert" className="flex-row gap-3 p-gutter">
      <Icon name="alert-circle" color="accent" />
      <AppText className="flex-1">{cause}</AppText>
    </Card>
  );
}

import { SwitchTrack } from "../../components/fields/SwitchRow";
import { Tappable } from "../../components/buttons/Tappable";
import { RowText } from "../../components/rows/RowText";
import type { Group } from "../../domain/records";
import { offerMenu } from "../../features/picking/menus";
import { hoursInWords } from "../../features/wording/wording";
import { usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";

/** Stands under the heading of a group that lists far more than it requires. */
export function MenuOffer({ group, listedHalfHours }: { group: Group; listedHalfHours: number }) {
  const store = usePlanStore();
  const reason = t("plan.menuReason", {
    listed: hoursInWords(listedHalfHours),
    required: group.requiredHours ?? 0,
  });
  return (
    <Tappable
      role="button"
      aria-label={`${t("plan.menuOfferFor", { name: group.name })}. ${reason}`}
      onPress={() => offerMenu(store, group)}
      className="mb-2 flex-row items-center gap-3 rounded-button bg-tint px-gutter py-2 active:opacity-60"
    >
      <RowText title={t("plan.menuOffer")} detail={reason} />
      <SwitchTrack on={false} />
    </Tappable>
  );
}

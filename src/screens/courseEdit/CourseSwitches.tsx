import { Card } from "../../components/cards/Card";
import { SwitchRow } from "../../components/fields/SwitchRow";
import { CardSlice } from "../../components/rows/CardSlice";
import { t } from "../../translations";
import { useChoice } from "../../features/forms/useChoice";
import type { CourseForm } from "./courseValues";

export function CourseSwitches({ form }: { form: CourseForm }) {
  const status = useChoice(form, "status").value;
  const transfer = useChoice(form, "isTransfer");
  const excluded = useChoice(form, "excludeFromGpa");
  const replaced = useChoice(form, "isReplaced");

  function turnTransfer(on: boolean) {
    transfer.onChange(on);
    if (on) excluded.onChange(true);
  }

  return (
    <Card className="mt-1">
      <SwitchRow
        label={t("course.transfer")}
        detail={t("course.transferDetail")}
        value={transfer.value}
        onChange={turnTransfer}
      />
      <CardSlice>
        <SwitchRow label={t("course.exclude")} detail={t("course.excludeDetail")} {...excluded} />
      </CardSlice>
      {status === "completed" && (
        <CardSlice>
          <SwitchRow
            label={t("course.replaced")}
            detail={t("course.replacedDetail")}
            value={!!replaced.value}
            onChange={replaced.onChange}
          />
        </CardSlice>
      )}
    </Card>
  );
}

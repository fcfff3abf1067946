import { useRef } from "react";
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
  // A stored transfer credit is taken to have been excluded by Transfer.
  const excludedByTransfer = useRef(transfer.value);

  function turnTransfer(on: boolean) {
    transfer.onChange(on);
    if (on) excludedByTransfer.current = !excluded.value;
    if (excludedByTransfer.current) excluded.onChange(on);
  }

  function turnExcluded(on: boolean) {
    excludedByTransfer.current = false;
    excluded.onChange(on);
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
        <SwitchRow
          label={t("course.exclude")}
          detail={t(replaced.value ? "course.gradeLeftOut" : "course.excludeDetail")}
          value={excluded.value}
          onChange={turnExcluded}
        />
      </CardSlice>
      {status === "completed" && (
        <CardSlice>
          <SwitchRow
            label={t("course.replaced")}
            detail={t(excluded.value ? "course.hoursLeftOut" : "course.replacedDetail")}
            value={!!replaced.value}
            onChange={replaced.onChange}
          />
        </CardSlice>
      )}
    </Card>
  );
}

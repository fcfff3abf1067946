import { useWatch } from "react-hook-form";
import { Card } from "../../components/cards/Card";
import { SwitchRow } from "../../components/fields/SwitchRow";
import { CardSlice } from "../../components/rows/CardSlice";
import { t } from "../../translations";
import type { CourseForm } from "./courseValues";

export function CourseSwitches({ form }: { form: CourseForm }) {
  const [status, isTransfer, excludeFromGpa, isReplaced] = useWatch({
    control: form.control,
    name: ["status", "isTransfer", "excludeFromGpa", "isReplaced"],
  });

  const turn = (name: "isTransfer" | "excludeFromGpa" | "isReplaced") => (on: boolean) => {
    form.setValue(name, on, { shouldDirty: true });
    if (name === "isTransfer" && on) turn("excludeFromGpa")(true);
  };

  return (
    <Card className="mt-1">
      <SwitchRow
        label={t("course.transfer")}
        detail={t("course.transferDetail")}
        value={isTransfer}
        onChange={turn("isTransfer")}
      />
      <CardSlice>
        <SwitchRow
          label={t("course.exclude")}
          detail={t("course.excludeDetail")}
          value={excludeFromGpa}
          onChange={turn("excludeFromGpa")}
        />
      </CardSlice>
      {status === "completed" && (
        <CardSlice>
          <SwitchRow
            label={t("course.replaced")}
            detail={t("course.replacedDetail")}
            value={!!isReplaced}
            onChange={turn("isReplaced")}
          />
        </CardSlice>
      )}
    </Card>
  );
}

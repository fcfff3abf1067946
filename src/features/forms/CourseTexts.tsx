import type { Path } from "react-hook-form";
import { SideBySide } from "../../components/layout/SideBySide";
import { t } from "../../translations";
import { FormText } from "./FormText";
import { HOURS_STEPPING } from "./steppings";
import type { TextFields } from "./useRecordForm";

type Texts = Record<"title" | "code" | "creditHours", string>;

interface Props<Typed extends Texts, Draft> {
  of: TextFields<Typed, Draft>;
  autoFocus?: boolean;
}

/** A course's title, code and hours, in any form that holds them. */
export function CourseTexts<Typed extends Texts, Draft>({ of, autoFocus }: Props<Typed, Draft>) {
  const path = (name: keyof Texts) => name as Path<Typed>;
  return (
    <>
      <FormText
        of={of}
        name={path("title")}
        label={t("course.title")}
        autoFocus={autoFocus}
        autoCapitalize="words"
        next={path("code")}
      />
      <SideBySide>
        <FormText
          of={of}
          name={path("code")}
          label={t("course.code")}
          autoCapitalize="characters"
          autoCorrect={false}
          next={path("creditHours")}
        />
        <FormText
          of={of}
          name={path("creditHours")}
          label={t("course.hours")}
          enterKeyHint="done"
          stepping={HOURS_STEPPING}
        />
      </SideBySide>
    </>
  );
}

import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { createFormControl } from "react-hook-form";
import { courseForm } from "../../domain/validation/forms";

/** Runs the form libraries once, so that the first form doesn't wait for them to load. */
export function warmForms(): void {
  void createFormControl({ resolver: standardSchemaResolver(courseForm) }).trigger();
}

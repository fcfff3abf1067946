import { useState } from "react";
import { findById, type TableName, type Tables } from "../../domain/records";
import { usePlanStore } from "../../provider/usePlan";

/** The record as it was when its form opened, so that the form holds still while it slides away. */
export function useStoredRecord<Name extends TableName>(table: Name, id: string | undefined) {
  const store = usePlanStore();
  return useState(() => findById(store.getState().plan[table] as readonly Tables[Name][], id))[0];
}

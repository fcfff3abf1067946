import type { Refusal } from "../domain/edits/edit";

export class RefusedError extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(`Refused: ${refusal.refused}`);
    this.refusal = refusal;
  }
}

/** A file did not hold what had just been written to it. */
export class ReadBackError extends Error {}

/** The plan changed between a question about replacing it and the answer. */
export class OvertakenError extends Error {}

/** A browser reads the status and alert roles instead. */
export function announce(): void {}

/** A phone never evicts an app's database, so there is nothing to ask for. */
export function askToPersist(): void {}

/** A phone gives each role its keys by itself. */
export function giveRolesTheirKeys(): void {}

/** A phone has no way out of a screen but the navigator's. */
export function useUnloadGuard(_hasUnsavedWork: boolean): void {}

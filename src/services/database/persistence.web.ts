/** Asks the browser not to evict the database when space runs low. The app works either way. */
export function askToPersist(): void {
  navigator.storage.persist().catch(() => false);
}

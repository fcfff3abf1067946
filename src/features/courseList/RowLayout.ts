import type { ListItem } from "../../domain/listItems";

export type Guesses = Record<ListItem["kind"], number>;

/** The key of whatever scrolls above the first row. */
export const HEADER = "";

/**
 * Where each row stands: by its measured height once it has been drawn, and by a guess until then.
 * Left to itself, a list can't reach a row that it hasn't drawn, and in a browser misses a move.
 */
export class RowLayout {
  private offsets?: number[];

  constructor(
    readonly items: readonly ListItem[],
    private readonly guesses: Guesses,
    /** By key, so that they outlast the items. */
    private readonly heights: Map<string, number>,
  ) {}

  measure(key: string, height: number): void {
    // A tab that is out of sight may report its rows as flat.
    if (height === 0 && key !== HEADER) return;
    if (this.heights.get(key) !== height) this.offsets = undefined;
    this.heights.set(key, height);
  }

  /** Past the last row, it is the list's length. */
  offsetAt(index: number): number {
    if (!this.offsets) {
      let end = this.heights.get(HEADER) ?? 0;
      this.offsets = [end];
      for (const { key, kind } of this.items)
        this.offsets.push((end += this.heights.get(key) ?? this.guesses[kind]));
    }
    return this.offsets[Math.min(index, this.items.length)] ?? 0;
  }

  offsetOf(key: string): number | undefined {
    const index = this.items.findIndex((item) => item.key === key);
    return index < 0 ? undefined : this.offsetAt(index);
  }

  /** The first row, from `scrolled` on, that `next` also has, and how far below that it starts. */
  firstKept(scrolled: number, next: RowLayout) {
    const kept = new Set(next.items.map(({ key }) => key));
    const index = this.items.findIndex(
      ({ key }, at) => this.offsetAt(at + 1) > scrolled && kept.has(key),
    );
    const key = this.items[index]?.key;
    return key === undefined ? undefined : { key, inset: this.offsetAt(index) - scrolled };
  }

  getItemLayout = (_: unknown, index: number) => {
    const offset = this.offsetAt(index);
    return { index, offset, length: this.offsetAt(index + 1) - offset };
  };
}

/** Draws by lot, and repeats no item until each has had its turn. */
export class Lots<Item> {
  private left: Item[] = [];
  private last?: Item;

  constructor(
    private readonly items: readonly Item[],
    private readonly random: () => number = Math.random,
  ) {}

  draw(): Item | undefined {
    // A new round must not open with the item that is showing.
    if (this.left.length === 0) this.left = this.items.filter((item) => item !== this.last);
    const [drawn] = this.left.splice(Math.floor(this.random() * this.left.length), 1);
    return (this.last = drawn ?? this.last);
  }
}

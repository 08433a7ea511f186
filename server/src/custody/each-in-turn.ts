/** One item that keeps failing must not hold up the others, so errors wait until all had a turn. */
export async function eachInTurn<Item>(items: Item[], work: (item: Item) => unknown) {
  const errors: unknown[] = [];
  for (const item of items) {
    try {
      await work(item);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}

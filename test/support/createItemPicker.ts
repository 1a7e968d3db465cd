/** Returns a function that picks one element of an array, from the seeded sequence of `sampler`. */
export function createItemPicker(sampler) {
  return (items) => items[sampler.pickInteger(0, items.length)];
}

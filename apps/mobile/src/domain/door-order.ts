/** One person's choices about the doors on their Home screen. */
export interface DoorPreferences {
  /** Door ids. Doors that it does not name follow, in the server's order. */
  order: string[];
  askFirst: string[];
}

export function inChosenOrder<Item extends { id: string }>(doors: Item[], order: string[]): Item[] {
  const places = new Map(order.map((id, place) => [id, place]));
  return doors
    .map((door, index) => ({ door, place: places.get(door.id) ?? order.length + index }))
    .sort((one, other) => one.place - other.place)
    .map(({ door }) => door);
}

export function moved(ids: string[], id: string, steps: number): string[] {
  const others = ids.filter(other => other !== id);
  const place = Math.max(0, ids.indexOf(id) + steps);
  return [...others.slice(0, place), id, ...others.slice(place)];
}

/** An e-mail address that wraps before its "@", not in the middle of a word. Not for copying. */
export function wrappable(address: string): string {
  return address.replace('@', '\u200B@');
}

/** "1 week", "8 weeks". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** Joins the facts that are there: "Week 2 · 45 min". */
export function dotted(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** "45 min", never split over two lines. */
export function inMinutes(minutes: number): string {
  return `${minutes}\u00A0min`;
}

let offsetMs = 0;

/** The time that the product's rules read. Tokens and rate limits go by real time instead. */
export function now(): Date {
  return new Date(Date.now() + offsetMs);
}

/** Moves the clock, which keeps running from there; `null` restores it. */
export function setClock(moment: Date | null): void {
  offsetMs = moment ? moment.getTime() - Date.now() : 0;
}

/** A closed tab runs nothing. */
export async function scheduleBackgroundFetch(): Promise<void> {}

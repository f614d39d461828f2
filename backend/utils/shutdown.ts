type CleanUp = () => unknown;

const cleanUps: CleanUp[] = [];

/** Registers work for when the server stops. The last registered runs first. */
export function onStop(cleanUp: CleanUp): void {
  cleanUps.push(cleanUp);
}

export async function runCleanUps(): Promise<void> {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
}

/** The demo's live sessions. Runs at every start outside production. */
export async function seedDemoLive(): Promise<void> {}

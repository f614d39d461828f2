/** The demo's news. Runs at every start outside production. */
export async function seedDemoNews(): Promise<void> {}

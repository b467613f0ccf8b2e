export async function excludeFromBackups(): Promise<void> {}

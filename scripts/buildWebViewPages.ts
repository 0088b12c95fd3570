export async function buildWebViewPages(): Promise<void> {}

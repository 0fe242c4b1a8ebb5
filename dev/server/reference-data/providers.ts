import type { DevServer } from '../dev-server';

export async function loadProviders(_server: DevServer): Promise<void> {}

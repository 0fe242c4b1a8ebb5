import type { DevServer } from '../dev-server';

export async function loadPartners(_server: DevServer): Promise<void> {}

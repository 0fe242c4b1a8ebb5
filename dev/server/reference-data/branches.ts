import type { DevServer } from '../dev-server';

export async function loadBranches(_server: DevServer): Promise<void> {}

import type { DevServer } from '../dev-server';

export async function loadCompany(_server: DevServer): Promise<void> {}

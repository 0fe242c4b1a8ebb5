import type { DevServer } from '../dev-server';

export async function loadDeliveryRoutes(_server: DevServer): Promise<void> {}

import type { DevServer } from '../dev-server';

export async function loadCategories(_server: DevServer): Promise<void> {}

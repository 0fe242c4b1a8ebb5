import type { DevServer } from '../dev-server';
import type { People } from './people';

export async function loadCatalog(_server: DevServer, _people: People): Promise<void> {}

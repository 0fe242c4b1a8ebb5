import type { DevServer } from '../dev-server';
import type { People } from './people';

export async function loadAds(_server: DevServer, _people: People): Promise<void> {}

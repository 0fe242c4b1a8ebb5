import { closeDatabase } from '#platform';

import { createAdapters } from './production/adapters';
import { COMMANDS } from './production/commands';
import { readConfig } from './production/config';
import { createContext } from './server';

async function runCommand([name = 'serve', ...commandArguments]: string[]): Promise<void> {
  const command = COMMANDS[name];
  if (!command)
    throw new Error(`Unknown command "${name}". Use one of: ${Object.keys(COMMANDS).join(', ')}`);

  const config = readConfig(process.env);
  const context = await createContext({
    databaseUrl: config.DATABASE_URL,
    secrets: { pepper: config.PIN_PEPPER, encryptionKeys: config.ENCRYPTION_KEYS },
    adapters: await createAdapters(config),
  });
  await command(context, config, commandArguments);
  await closeDatabase(context.db, context);
}

await runCommand(process.argv.slice(2)).catch(({ message, code }: NodeJS.ErrnoException) => {
  console.error(message || code);
  process.exit(1);
});
// A job that outlived the shutdown timeout would otherwise keep the process alive.
process.exit();

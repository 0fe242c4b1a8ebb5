import { parseArgs } from 'node:util';

import { buildPinPreimage, PIN_MAX_LENGTH } from '@qamariya/contracts/identity';
import { nameSchema, phoneSchema } from '@qamariya/contracts/text';
import { createErrorMap } from '@qamariya/contracts/validation';
import { z } from 'zod';

import { formatLedgerReport, verifyLedger } from '#modules/books';
import { resetOperatorPin } from '#modules/identity';
import { reencryptStoredData } from '#modules/privacy';
import { createOperator } from '#modules/registration';
import { type Context, generateCode, hashSha256 } from '#platform';

import { features } from '../features';
import type { Config } from './config';
import { serveUntilSignal } from './serve';

/** The database has been migrated by the time a command runs. */
type Command = (
  context: Context,
  config: Config,
  commandArguments: string[]
) => Promise<void> | void;

function parseOptions<Shape extends z.ZodRawShape>(
  commandArguments: string[],
  shape: Shape
): z.output<z.ZodObject<Shape>> {
  const options = Object.fromEntries(
    Object.keys(shape).map((name) => [name, { type: 'string' as const }])
  );
  const { values } = parseArgs({ args: commandArguments, options });
  const result = z.object(shape).safeParse({ ...values }, { error: createErrorMap('en') });
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `--${path.join('.')}: ${message}`).join('\n')
  );
}

/** The PIN is generated, so that it appears in no shell history or process list. */
async function issuePin(storePin: (pinDigest: string) => Promise<unknown>): Promise<void> {
  const pin = generateCode(PIN_MAX_LENGTH);
  await storePin(hashSha256(buildPinPreimage(pin)));
  console.log(`The operator's PIN is ${pin}. Change it in Profile after signing in.`);
}

export const COMMANDS: Record<string, Command> = {
  serve: serveUntilSignal,
  migrate: () => console.log('The database is up to date.'),
  async 'verify-ledger'({ db }) {
    const report = await verifyLedger(db, features);
    console.log(formatLedgerReport(report));
    if (report.differences.length > 0) process.exitCode = 1;
  },
  'create-operator'(context, _config, commandArguments) {
    const { phone, name } = parseOptions(commandArguments, {
      phone: phoneSchema,
      name: nameSchema,
    });
    return issuePin((pinDigest) => createOperator(context, { phone, fullName: name, pinDigest }));
  },
  'reset-operator-pin'(context, _config, commandArguments) {
    const { phone } = parseOptions(commandArguments, { phone: phoneSchema });
    return issuePin((pinDigest) => resetOperatorPin(context, { phone, pinDigest }));
  },
  async 'rotate-keys'(context) {
    const { valueCount, fileCount } = await reencryptStoredData(context);
    console.log(`Re-encrypted values: ${valueCount}. Re-encrypted files: ${fileCount}.`);
  },
};

import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

const subjectPath = process.env.BILLER_TEST_SUBJECT ?? 'test/biller-adapter/fake-subject.ts';

/** The adapter under test and its test accounts. */
export const { default: subject } = await import(pathToFileURL(resolve(subjectPath)).href);

import { writeFile } from 'node:fs/promises';

import { chromium, expect, test as base } from '@playwright/test';

import { openAppPage, WEB_DIRECTORY } from '../../dev/browser/app-page';
import { getLaunchOptions } from '../../dev/browser/chromium';
import { startTemporaryServer } from '../../dev/server/temporary-server';
import { listLedgerErrors } from '../harness/ledger';

export { createAccount, getOperator } from '../../dev/server/accounts';
export { advanceClock, waitForJobs } from '../../dev/server/background-work';
export { drawFace, signIn, submitApplication, submitRecovery } from '../../dev/server/identity';
export { drawIdCard, drawPicture } from '../../dev/server/pictures';
export { drawVideo } from '../../dev/server/videos';
export { getBalance } from '../harness/ledger';
export { readSignInCode, readSms } from '../harness/sms';
export * from './actions';
export { expect };

/** Each test has its own server, database and clock. It fails on any console error. */
export const test = base.extend({
  async server({}, provide) {
    const server = await startTemporaryServer({ webDirectory: WEB_DIRECTORY });
    await provide(server);
    const ledgerErrors = await base.step('Verify the ledger', () => listLedgerErrors(server));
    await base.step('Stop the server', () => server.stop());
    expect(ledgerErrors).toEqual([]);
  },

  async openApp({ browser, server }, provide, testInfo) {
    const errors = [];
    const openResources = [];

    async function launchWithCamera(cameraImage) {
      const feedPath = testInfo.outputPath(`camera-${openResources.length}.mjpeg`);
      await writeFile(feedPath, cameraImage);
      return chromium.launch(
        getLaunchOptions(
          '--use-fake-ui-for-media-stream',
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${feedPath}`
        )
      );
    }

    await provide(async ({ cameraImage, ...options } = {}) => {
      const cameraBrowser = cameraImage && (await launchWithCamera(cameraImage));
      const page = await openAppPage(cameraBrowser ?? browser, server, options, errors);
      openResources.push(cameraBrowser ?? page.context());
      return page;
    });
    await Promise.all(openResources.map((resource) => resource.close()));
    expect(errors).toEqual([]);
  },
});

import { waitForJobs } from '../../dev/server/background-work';

/** Returns the texts sent to `phone`, newest first. */
export async function readSms(server, phone) {
  await waitForJobs(server);
  return server.smsInbox.listMessages(phone).map((message) => message.text);
}

export async function readSignInCode(server, phone) {
  const [latestText] = await readSms(server, phone);
  return /\d{6}/.exec(latestText)[0];
}

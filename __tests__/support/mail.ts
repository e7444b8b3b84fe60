import { expect } from '@playwright/test';

/** Waits for the latest sign-in mail to `email`, and returns its code and the path of its link. */
export async function readSignInMail(api, email) {
  const findMail = async () => (await api.getState()).outbox.findLast(({ to }) => to === email);
  await expect.poll(findMail).toBeDefined();
  const link = new URL(/https?:\S+/.exec((await findMail()).text)[0]);
  return { code: link.searchParams.get('code'), path: link.pathname + link.search };
}

import { hoursToMilliseconds } from 'date-fns';
import { describe, expect } from 'vitest';
import { it } from '../support/test-server.js';
import { createHeldReward, createPlayer, unlockCheckpoint } from '../support/world-factory.js';

/** Returns a held reward with its shop page's `path`, and `submit`, which posts a form to it. */
async function createShop(server, rewardFields = {}) {
  const held = await createHeldReward(server, rewardFields);
  const linkRoute = `/rewards/${held.item.refId}/shop-link`;
  const { body } = await held.world.creator.api.post(linkRoute).expect(201);
  const path = new URL(body.url).pathname;
  const submit = (action, code = held.item.code) =>
    server.guest.post(path).type('form').send({ action, code });
  return { ...held, linkRoute, path, submit };
}

describe('shop link', () => {
  it('cannot be created by another user', async ({ server }) => {
    const { player, linkRoute } = await createShop(server);

    expect((await player.api.post(linkRoute)).status).toBe(404);
  });

  it.for(['post', 'delete'])(
    'stops working after %s /rewards/{id}/shop-link',
    async (method, { server }) => {
      const { world, linkRoute, submit } = await createShop(server);

      await world.creator.api[method](linkRoute);

      expect((await submit('redeem')).status).toBe(404);
    },
  );

  it('opts out of referrers, caching and indexing', async ({ server }) => {
    const { path } = await createShop(server);

    const { headers, text } = await server.guest.get(path);

    expect(headers).toMatchObject({
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-store',
    });
    expect(text).toContain('name="robots" content="noindex"');
  });

  it('opens in Vietnamese for a Vietnamese browser', async ({ server }) => {
    const { path } = await createShop(server);

    const { text } = await server.guest.get(path).set('Accept-Language', 'vi');

    expect(text).toContain('Kiểm tra mã');
  });
});

describe('checking a code', () => {
  it('ignores letter case and spaces', async ({ server }) => {
    const { item, submit } = await createShop(server);

    const { text } = await submit('check', item.code.toLowerCase().replace(/^.{4}/, '$& '));

    expect(text).toContain('Valid code');
  });

  it('shows a code that its owner marked redeemed as used', async ({ server }) => {
    const { player, item, submit } = await createShop(server);
    await player.api.post(`/wallet/${item.id}/redeem`);

    expect((await submit('check')).text).toContain('Already used');
  });

  it.for([
    { locale: 'en', expectedText: 'Used at 17:00 on 8 January 2027' },
    { locale: 'vi', expectedText: 'Đã dùng lúc 17:00 ngày 8/1/2027' },
  ])(
    "shows a used code's redemption time in the city's time zone for locale=$locale",
    async ({ locale, expectedText }, { server }) => {
      const { submit } = await createShop(server);
      await submit('redeem');

      const { text } = await submit('check').query({ lang: locale });

      expect(text).toContain(expectedText);
    },
  );

  it("treats another reward's code as unknown", async ({ server }) => {
    const { submit } = await createShop(server);
    const { item } = await createHeldReward(server);

    expect((await submit('check', item.code)).text).toContain('No such code');
  });

  it('treats a NUL byte as an unknown code', async ({ server }) => {
    const { submit } = await createShop(server);

    expect((await submit('check', 'AB\0')).text).toContain('No such code');
  });

  it('still works after the World is deleted', async ({ server }) => {
    const { world, submit } = await createShop(server);
    await world.creator.api.delete(`/worlds/${world.id}`);

    expect((await submit('check')).text).toContain('Valid code');
  });

  it('returns 429 after 20 guesses', async ({ server }) => {
    const { submit } = await createShop(server);
    await Promise.all(Array.from({ length: 20 }, () => submit('check', 'AAAAAAAA')));

    expect((await submit('check')).status).toBe(429);
  });
});

describe('redeeming a code', () => {
  it('accepts one of 10 simultaneous redemptions', async ({ server }) => {
    const { submit } = await createShop(server);

    const responses = await Promise.all(Array.from({ length: 10 }, () => submit('redeem')));

    expect(responses.filter(({ text }) => text.includes('Hand over the reward'))).toHaveLength(1);
  });

  it('updates the totals', async ({ server }) => {
    const { submit } = await createShop(server, { quantity: 5 });

    const { text } = await submit('redeem');

    expect(text.replace(/<[^>]+>/g, '')).toContain('Issued1Redeemed1Left4');
  });

  it('refuses an expired code', async ({ server }) => {
    const { submit } = await createShop(server, { validUntil: '2027-01-08' });
    server.clock.advance(hoursToMilliseconds(7));

    expect((await submit('redeem')).text).toContain('>Expired<');
  });
});

describe('pausing', () => {
  it.for([
    { actions: ['pause'], expectedOutcome: 'paused' },
    { actions: ['pause', 'resume'], expectedOutcome: 'issued' },
  ])(
    'gives rewardOutcome=$expectedOutcome after $actions',
    async ({ actions, expectedOutcome }, { server }) => {
      const { world, submit } = await createShop(server);
      for (const action of actions) await submit(action).expect(303);

      const { body } = await unlockCheckpoint(
        await createPlayer(server, world),
        world.checkpoints[0],
      );

      expect(body.rewardOutcome).toBe(expectedOutcome);
    },
  );

  it('keeps issued codes valid', async ({ server }) => {
    const { submit } = await createShop(server);
    await submit('pause');

    expect((await submit('check')).text).toContain('Valid code');
  });
});

import { subHours } from 'date-fns';
import { describe, expect } from 'vitest';
import { insertTestPin } from '../support/pin-factory.js';
import { insertTestPhotoId } from '../support/place-factory.js';
import { it, START_TIME } from '../support/test-server.js';

async function getPageHtml(server, pinFields, language = 'en') {
  const pin = await insertTestPin(server, pinFields);
  const { text } = await server.guest
    .get(`/p/${pin.id}`)
    .set('Accept-Language', language)
    .expect(200);
  return text;
}

describe('GET /p/{id}', () => {
  it('gives the title to link previews', async ({ server }) => {
    expect(await getPageHtml(server, { title: 'Ngập Lê Lợi' })).toContain(
      'property="og:title" content="Ngập Lê Lợi"',
    );
  });

  it('gives the photo to link previews', async ({ server }) => {
    const photoId = await insertTestPhotoId(server);

    expect(await getPageHtml(server, { photoId })).toContain(
      `property="og:image" content="https://quanh.test/photos/${photoId}"`,
    );
  });

  it('links to the pin in the app', async ({ server }) => {
    const id = '00000000-0000-4000-8000-000000000001';

    expect(await getPageHtml(server, { id })).toContain(`href="quanh://p/${id}"`);
  });

  it('follows the language of the browser', async ({ server }) => {
    expect(await getPageHtml(server, { floodDepth: 'exhaust' }, 'vi')).toContain('Ngập tới ống pô');
  });

  it("shows an event time in the city's time zone", async ({ server }) => {
    const html = await getPageHtml(server, {
      category: 'event',
      eventAt: new Date('2027-01-14T17:30:00Z'),
    });

    expect(html).toContain('Starts 15 Jan, 00:30');
  });

  it('says that a pin has expired', async ({ server }) => {
    expect(await getPageHtml(server, { createdAt: subHours(START_TIME, 3) })).toContain(
      'This pin has expired',
    );
  });

  it('escapes markup in user text', async ({ server }) => {
    expect(await getPageHtml(server, { title: '"><b>title', body: '<b>body' })).not.toContain(
      '<b>',
    );
  });

  it.for(['hidden', 'deleted'])(
    'returns a 404 page without the title for status=%s',
    async (status, { server }) => {
      const pin = await insertTestPin(server, { status, title: 'Removed title' });

      const { text } = await server.guest.get(`/p/${pin.id}`).expect(404);

      expect(text).not.toContain('Removed title');
    },
  );

  it('returns a 404 page for a malformed id', async ({ server }) => {
    const response = await server.guest.get('/p/123');

    expect(response).toMatchObject({ status: 404, type: 'text/html' });
  });
});

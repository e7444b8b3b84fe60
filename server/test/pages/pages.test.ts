import { describe, expect } from 'vitest';
import { it } from '../support/test-server.js';

describe('the page layout', () => {
  it.for([
    ['/terms', 'vi-VN,en;q=0.8', 'vi'],
    ['/terms?lang=en', 'vi-VN', 'en'],
    ['/terms?lang=fr', 'fr', 'en'],
  ])(
    'renders %s for Accept-Language %s in %s',
    async ([path, languages, expectedLocale], { server }) => {
      const { text } = await server.guest.get(path).set('Accept-Language', languages);

      expect(text).toContain(`<html lang="${expectedLocale}">`);
    },
  );

  it('keeps forms on plain HTTP', async ({ server }) => {
    const { headers } = await server.guest.get('/delete-account');

    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });
});

describe.for(['privacy', 'terms'])('the %s document', (name) => {
  it.for(['en', 'vi'])('has the same %s text as JSON and as a page', async (locale, { server }) => {
    const { body } = await server.guest.get(`/legal/${name}`).query({ locale }).expect(200);

    const { text } = await server.guest.get(`/${name}`).query({ lang: locale });

    const paragraphs = Array.from(text.matchAll(/<p>(.*?)<\/p>/g), (match) => match[1]);
    expect(paragraphs).toEqual([
      body.summary,
      ...body.sections.flatMap((section) => section.paragraphs),
    ]);
  });

  it('ends with the contact address', async ({ server }) => {
    const { body } = await server.guest.get(`/legal/${name}`);

    expect(body.sections.at(-1).paragraphs[0]).toContain('hello@quanh.test');
  });
});

describe('the app link files', () => {
  it('lists the paths that open the iOS app', async ({ server }) => {
    const { body } = await server.guest.get('/.well-known/apple-app-site-association');

    expect(body.applinks.details).toEqual([
      {
        appIDs: ['TEAM123456.app.quanh'],
        components: [{ '/': '/sign-in' }, { '/': '/p/*' }, { '/': '/w/*' }],
      },
    ]);
  });

  it('names no Android app without a certificate fingerprint', async ({ server }) => {
    const { body } = await server.guest.get('/.well-known/assetlinks.json');

    expect(body).toEqual([]);
  });

  it('names the Android app with its certificate fingerprint', async ({ server }) => {
    server.settings.ANDROID_CERTIFICATE_FINGERPRINTS.push('AB:CD');

    const { body } = await server.guest.get('/.well-known/assetlinks.json');

    expect(body[0].target).toMatchObject({
      package_name: 'app.quanh',
      sha256_cert_fingerprints: ['AB:CD'],
    });
  });
});

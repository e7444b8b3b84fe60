import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { DEFAULT_POSITION } from '../../dev/fakes/FakeDevice';
import { createPin } from '../../src/services/api/generated';
import { createClient } from '../../src/services/api/generated/client';

/** Sets up a test through the real API and the dev routes. */
export class ApiDriver {
  readonly guest;
  private readonly dev;

  constructor(readonly url: string) {
    this.guest = createClient({ baseURL: url, throwOnError: true });
    this.dev = axios.create({ baseURL: `${url}/dev` });
  }

  async reset({ isSeeded }) {
    await this.dev.post('/reset', { isSeeded });
  }

  /** Returns `{ token, user, client }`; the generated functions take `client`. */
  async createSession(fields = {}) {
    const login = { email: `${randomUUID()}@quanh.test`, displayName: 'Minh Anh', ...fields };
    const { data: session } = await this.dev.post('/sessions', login);
    return {
      ...session,
      client: createClient({ baseURL: this.url, auth: session.token, throwOnError: true }),
    };
  }

  /** `role` is commuter, visitor, creator or moderator. */
  async createSeededSession(role) {
    return this.createSession((await this.getState()).logins[role]);
  }

  async createPin({ client }, fields = {}) {
    const { lat, lng } = { ...DEFAULT_POSITION, ...fields };
    const pin = {
      id: randomUUID(),
      category: 'flooding',
      title: 'Lê Lợi is under water',
      lat,
      lng,
      ...fields,
    };
    return (
      await createPin({ client, body: { devicePosition: { lat, lng, accuracyM: 10 }, ...pin } })
    ).data;
  }

  /** Holds the mail `outbox` and the `pushMessages`. */
  async getState() {
    return (await this.dev.get('/state')).data;
  }

  /** Moves the server's clock and runs the scheduled jobs. */
  async setClockOffset(offsetMs) {
    await this.dev.put('/clock', { offsetMs });
  }
}

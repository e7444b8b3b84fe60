import type { Mail, Mailer } from '../../src/adapters/mailer.js';

export class InMemoryMailer implements Mailer {
  outbox: Mail[] = [];

  send(mail: Mail): Promise<void> {
    this.outbox.push(mail);
    return Promise.resolve();
  }
}

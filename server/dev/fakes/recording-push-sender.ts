import type { PushMessage, PushSender } from '../../src/adapters/push-sender.js';

/** Records each message and passes it on to `sender`. */
export class RecordingPushSender implements PushSender {
  messages: PushMessage[] = [];

  constructor(private readonly sender: PushSender) {}

  async send(messages: PushMessage[]): Promise<void> {
    this.messages.push(...messages);
    await this.sender.send(messages);
  }
}

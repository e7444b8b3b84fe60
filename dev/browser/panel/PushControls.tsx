import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { FakePushService } from '../../fakes/FakePushService';
import { Choices } from './Choices';

export function PushControls({ push }: { push: FakePushService }): ReactElement {
  const { messages } = useStore(push.state);
  return (
    <Choices
      title={`Notifications shown (${messages.length})`}
      choices={messages.map((message) => ({
        label: `Open: ${message.body}`,
        onSelect: () => push.openNotification(message),
      }))}
    />
  );
}

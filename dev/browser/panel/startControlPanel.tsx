import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { DeviceControls } from './DeviceControls';
import { PushControls } from './PushControls';
import { ServerControls } from './ServerControls';
import './panel.css';

function ControlPanel(): ReactElement {
  // An object, because each load of the frame has new controls behind the same window.
  const [frame, setFrame] = useState<{ window: Window | null }>({ window: null });
  const controls = frame.window?.quanhControls;
  return (
    <main className="preview">
      <iframe
        title="Quanh"
        src={location.href}
        onLoad={(event) => setFrame({ window: event.currentTarget.contentWindow })}
      />
      <aside>
        <h1>Quanh preview</h1>
        <ServerControls restartApp={(path = '/') => frame.window?.location.assign(path)} />
        {controls && (
          <DeviceControls
            {...controls}
            getMapCenter={() => frame.window?.quanhMaps?.at(-1)?.getCenter()}
          />
        )}
        {controls && <PushControls push={controls.push} />}
      </aside>
    </main>
  );
}

export function startControlPanel(): void {
  createRoot(document.body).render(
    <QueryClientProvider client={new QueryClient()}>
      <ControlPanel />
    </QueryClientProvider>,
  );
}

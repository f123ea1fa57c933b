import {useState, type SyntheticEvent} from 'react';
import {ControlPanel} from './ControlPanel';
import type {DevControls} from './createDevControls';
import './desktopShell.css';

/** The app in a phone-sized frame, with the controls of its fakes beside it. */
export function DesktopShell() {
  const [controls, setControls] = useState<DevControls>();

  function adoptControls(event: SyntheticEvent<HTMLIFrameElement>) {
    const frameWindow = event.currentTarget.contentWindow as
      | typeof globalThis
      | null;
    globalThis.devControls = frameWindow?.devControls;
    setControls(globalThis.devControls);
  }

  return (
    <main className="shell">
      <div className="phone">
        <iframe title="Resuscribe" src="/?frame" onLoad={adoptControls} />
      </div>
      {controls && <ControlPanel controls={controls} />}
    </main>
  );
}

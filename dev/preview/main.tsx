// First, because nativewind's web runtime reads the stylesheet when it loads.
import '../../global.css';
import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import {createDevControls, type DevControls} from './createDevControls';
import {createPreviewServices} from './createPreviewServices';
import {DesktopShell} from './DesktopShell';

declare global {
  var devControls: DevControls | undefined;
}

const MIN_DESKTOP_WIDTH = 760;

const root = createRoot(document.getElementById('root') as HTMLElement);

function startApp() {
  const services = createPreviewServices();
  let launchCount = 0;
  const launchApp = () =>
    root.render(<App key={++launchCount} services={services} />);
  globalThis.devControls = createDevControls(services, launchApp);
  launchApp();
}

// The shell loads this page again in a phone-sized frame, which runs the app.
if (window.innerWidth >= MIN_DESKTOP_WIDTH) {
  root.render(<DesktopShell />);
} else {
  startApp();
}

import { startControlPanel } from './panel/startControlPanel';
import { startPreview } from './startPreview';

const MIN_PANEL_WINDOW_WIDTH = 820;

// A wide window shows the panel, which loads this page again in a phone-sized frame.
if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) startControlPanel();
else startPreview();

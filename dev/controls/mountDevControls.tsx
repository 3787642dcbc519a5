import { createRoot } from 'react-dom/client';

import { DevControls } from './DevControls';

/** The same query as in public/preview.css. */
const WIDE_WINDOW_QUERY = '(min-width: 860px) and (min-height: 480px)';

/** Shows the dev controls beside the phone frame. In a narrow window they are unmounted. */
export function mountDevControls(controlUrl: string): void {
  const panel = document.createElement('aside');
  panel.id = 'dev-controls';
  // The body is the phone's screen and clips its children.
  document.documentElement.append(panel);

  const root = createRoot(panel);
  const wideWindow = matchMedia(WIDE_WINDOW_QUERY);
  const renderPanel = () =>
    root.render(wideWindow.matches && <DevControls controlUrl={controlUrl} />);
  wideWindow.addEventListener('change', renderPanel);
  renderPanel();
}

import { useEffect, useRef, useState } from 'react';

import { clearBrowserStorage } from './browserStorage';
import { PANEL_CONTROLS, readPanelOptions, writePanelOptions } from './panelOptions';

const POLL_INTERVAL_MS = 500;

/** The app at a phone's size, beside a panel that controls the fakes. */
export function PhoneFrame() {
  const frameRef = useRef(null);
  const [options, setOptions] = useState(readPanelOptions);
  const [scheduledItems, setScheduledItems] = useState([]);

  useEffect(() => {
    const intervalId = setInterval(() => {
      setScheduledItems(
        frameRef.current.contentWindow.previewServices?.notifier.scheduledItems ?? [],
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  async function changeOption(name, value) {
    const changedOptions = { ...options, [name]: value };
    if (name === 'data') await clearBrowserStorage();
    writePanelOptions(changedOptions);
    setOptions(changedOptions);
  }

  function tapNotification(eventId) {
    frameRef.current.contentWindow.previewServices.notifier.emitResponse(eventId);
  }

  return (
    <div className="preview-page">
      <iframe
        key={JSON.stringify(options)}
        ref={frameRef}
        title="Yadgar"
        src={window.location.href}
      />
      <aside>
        <h2>Preview</h2>
        {Object.entries(PANEL_CONTROLS).map(([name, { label, values }]) => (
          <label key={name}>
            {label}
            <select
              value={options[name]}
              onChange={({ target }) => changeOption(name, target.value)}
            >
              {values.map((value) => (
                <option key={value}>{value}</option>
              ))}
            </select>
          </label>
        ))}
        <h3>Scheduled notifications ({scheduledItems.length})</h3>
        <ol>
          {scheduledItems.map(({ notificationId, eventId, fireAt, title, body }) => (
            <li key={notificationId}>
              <button onClick={() => tapNotification(eventId)}>{title}</button>
              <div dir="auto">{body}</div>
              <small>{new Date(fireAt).toLocaleString()}</small>
            </li>
          ))}
        </ol>
      </aside>
    </div>
  );
}

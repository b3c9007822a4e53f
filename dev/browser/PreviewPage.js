import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { MultipleChoiceGroup, SingleChoiceGroup } from '../controls/ControlGroups';
import { ControlPanel } from '../controls/ControlPanel';
import { EventLog } from './EventLog';
import './PreviewPage.css';

const INITIAL_URL = window.location.href;
const FRAME_HEIGHT = 864;
const PAGE_PADDING = 16;

function DeviceControls({ controls }) {
  return (
    <>
      <MultipleChoiceGroup
        controls={controls}
        name="deniedPermissions"
        title="Denied permissions"
        options={{ Location: 'location', Camera: 'camera', Notifications: 'notifications' }}
      />
      <SingleChoiceGroup
        controls={controls}
        name="position"
        title="Position"
        options={{
          Lyon: { lat: 45.764, lng: 4.836 },
          Paris: { lat: 48.857, lng: 2.352 },
          Toulouse: { lat: 43.605, lng: 1.444 },
          'La Réunion': { lat: -20.882, lng: 55.45 },
          'No signal': null,
        }}
      />
      <SingleChoiceGroup
        controls={controls}
        name="pickedMedia"
        title="The gallery returns"
        options={{
          Photo: 'photo',
          Video: 'video',
          '95 s video': 'longVideo',
          '80 MB video': 'largeVideo',
          '16 MB photo': 'largePhoto',
          Nothing: 'cancel',
        }}
      />
    </>
  );
}

/** The app runs in an iframe, which confines its modals and window dimensions to the phone. */
export function PreviewPage() {
  const [controls, setControls] = useState(null);
  const { height } = useWindowDimensions();
  const scale = Math.min(1, (height - 2 * PAGE_PADDING) / FRAME_HEIGHT);

  function connectToFrame({ currentTarget: { contentWindow } }) {
    setControls(contentWindow.devControls);
    // Mirrors the app's URL, so that a reload reopens the same screen.
    contentWindow.navigation.addEventListener('currententrychange', () =>
      window.history.replaceState(null, '', contentWindow.location.href),
    );
  }

  return (
    <main className="preview">
      <div
        className="phone"
        style={{ transform: `scale(${scale})`, marginBottom: (scale - 1) * FRAME_HEIGHT }}
      >
        <iframe title="Rebond" src={INITIAL_URL} onLoad={connectToFrame} />
      </div>
      <aside aria-label="Control panel">
        <h1>Rebond preview</h1>
        <p>Each tab is a separate phone: open another to be a second player.</p>
        {controls && (
          <>
            <ControlPanel controls={controls} onSendTestPush={controls.sendTestPush}>
              <DeviceControls controls={controls} />
            </ControlPanel>
            <EventLog controls={controls} />
          </>
        )}
      </aside>
    </main>
  );
}

import { TextInput } from 'react-native';
import { App } from '../../src/App';
import { CONTROLS_STORAGE_KEY, createControls } from '../controls/createControls';
import { AccountPicker } from '../fakes/AccountPicker';
import { createBrowserServices } from './createBrowserServices';
import { NotificationBanner } from './NotificationBanner';
import { PreviewPage } from './PreviewPage';
import { trackEmulatorListeners } from './trackEmulatorListeners';
import './page.css';

const MAX_PHONE_WIDTH = 500;

function createPhoneScreen({ isFramed }) {
  // BottomSheetTextInput calls this method on blur, and react-native-web has only its former name.
  TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField;
  document.documentElement.lang = navigator.language;

  const controls = createControls({
    storedJson: sessionStorage.getItem(CONTROLS_STORAGE_KEY),
    saveJson: (json) => sessionStorage.setItem(CONTROLS_STORAGE_KEY, json),
  });
  const { services, sendTestPush } = createBrowserServices(controls);
  const { googleSignIn, localNotifications } = services;
  window.devControls = {
    ...controls,
    sendTestPush,
    releaseListeners: trackEmulatorListeners(),
    pressNotification: localNotifications.press,
  };

  return function PhoneScreen() {
    return (
      <>
        <App services={services} />
        <AccountPicker pickerStore={googleSignIn.pickerStore} />
        {isFramed && <NotificationBanner localNotifications={localNotifications} />}
      </>
    );
  };
}

/** A phone-sized window shows the app alone. A larger one shows the same page in a phone frame. */
export function createRootComponent() {
  // Without an icon, the browser requests /favicon.ico and logs an error.
  document.head.insertAdjacentHTML('beforeend', '<link rel="icon" href="data:,">');
  const isFramed = window.parent !== window;
  const isPhoneSized = Math.min(window.innerWidth, window.innerHeight) <= MAX_PHONE_WIDTH;
  return isFramed || isPhoneSized ? createPhoneScreen({ isFramed }) : PreviewPage;
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { clear as clearFiles } from 'idb-keyval';
import { createPortal } from 'react-dom';
import { Image, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import appIcon from '../assets/icon.png';
import { badgeOnIcon, controls } from './controls';
import { storeSampleData } from './sampleData';
import { browserDevice } from './standIns';
import { pretendPhone } from './standIns/pretendPhone';

const WIDEST_PHONE = 500;
const ICON_STYLE = { width: 60, height: 60, borderRadius: 14 };

const SWITCHES = [
  { name: 'offline', label: 'Offline', on: true, off: false },
  { name: 'storageFull', label: 'Storage full', on: true, off: false },
  { name: 'notifications', label: 'Notifications allowed', on: 'granted', off: 'denied' },
  { name: 'camera', label: 'Camera allowed', on: 'granted', off: 'denied' },
];

const thenRestart = (work) => async () => {
  controls.set({ storageFull: false });
  await work();
  window.location.assign('/');
};

const loadSamples = thenRestart(() => storeSampleData(browserDevice));

const reset = thenRestart(async () => {
  await Promise.all([AsyncStorage.clear(), clearFiles()]);
  pretendPhone.persist.clearStorage();
});

/** What a phone would show or do outside the app. Only in a window with room for it. */
export function Panel() {
  const phone = useStore(pretendPhone);
  const badge = badgeOnIcon(phone);
  if (useWindowDimensions().width <= WIDEST_PHONE) return null;

  return createPortal(
    <aside className="panel" lang="en" aria-label="Preview controls">
      <div className="home-icon">
        <Image source={appIcon} alt="App icon" style={ICON_STYLE} />
        {badge > 0 && <output aria-label="Number on the icon">{badge}</output>}
      </div>
      <h2>The phone</h2>
      {SWITCHES.map(({ name, label, on, off }) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={phone[name] === on}
            onChange={({ target }) => controls.set({ [name]: target.checked ? on : off })}
          />
          {label}
        </label>
      ))}
      <h2>Data</h2>
      <button onClick={loadSamples}>Load sample data</button>
      <button onClick={reset}>Reset</button>
      <h2>Opened or shared</h2>
      {phone.activity.length === 0 && <p>Nothing yet.</p>}
      {phone.activity.slice(-6).map((event, index) => (
        <p key={index}>{event}</p>
      ))}
    </aside>,
    document.body,
  );
}

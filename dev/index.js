import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { i18n } from '../src/i18n';
import { disableAutoTextDirection, suppressFlingAfterDrag } from './chromiumWorkarounds';
import { controls } from './controls';
import { Panel } from './Panel';
import { browserDevice } from './standIns';
import './preview.css';

window.preview = controls;
document.documentElement.lang = i18n.language;
suppressFlingAfterDrag();
disableAutoTextDirection();

registerRootComponent(function Preview() {
  return (
    <>
      <App device={browserDevice} />
      <Panel />
    </>
  );
});

import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { i18n } from '../src/i18n';
import { controls } from './controls';
import { Panel } from './Panel';
import { browserDevice } from './standIns';
import { suppressFlingAfterDrag } from './suppressFling';
import './preview.css';

window.preview = controls;
document.documentElement.lang = i18n.language;
suppressFlingAfterDrag();

registerRootComponent(function Preview() {
  return (
    <>
      <App device={browserDevice} />
      <Panel />
    </>
  );
});

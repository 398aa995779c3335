import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { phone } from './src/device';

registerRootComponent(function Pitflag() {
  return <App device={phone} />;
});

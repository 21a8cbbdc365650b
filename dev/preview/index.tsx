import { AppRegistry } from 'react-native';

import { App } from '../../App';
import { name as appName } from '../../app.json';
import { previewServices } from './services';

function Preview() {
  return <App services={previewServices} />;
}

AppRegistry.registerComponent(appName, () => Preview);
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });

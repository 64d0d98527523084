import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeDependencies } from './src/native';

const dependencies = createNativeDependencies();

function Root() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => Root);

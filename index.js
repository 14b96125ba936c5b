import { registerRootComponent } from 'expo';

import { deviceServices } from './src/adapters/deviceServices';
import { App } from './src/App';
import { createRuntime } from './src/services/runtime';

const runtime = createRuntime(deviceServices);

deviceServices.system.keepSplashScreen().catch(deviceServices.logger.logError);
registerRootComponent(() => <App runtime={runtime} />);

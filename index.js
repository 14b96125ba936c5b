import { registerRootComponent } from 'expo';

import { deviceServices } from './src/adapters/deviceServices';
import { App } from './src/App';
import { runBackgroundRefresh } from './src/services/backgroundRefresh';
import { createRuntime } from './src/services/runtime';

const { backgroundTask, logger, system } = deviceServices;
const runtime = createRuntime(deviceServices);

system.keepSplashScreen().catch(logger.logError);
backgroundTask.registerRefreshTask(() => runBackgroundRefresh(runtime)).catch(logger.logError);
registerRootComponent(() => <App runtime={runtime} />);

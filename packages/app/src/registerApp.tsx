import { registerRootComponent } from 'expo';
import { App } from './App';
import { createAppRuntime } from './runtime/appRuntime';
import type { AppServices } from './services';

/** The app's composition root. The runtime is created outside React, so it also works with no screen mounted. */
export function registerApp(services: AppServices): void {
    const runtime = createAppRuntime(services);
    registerRootComponent(() => <App runtime={runtime} />);
}

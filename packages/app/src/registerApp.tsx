import { registerRootComponent } from 'expo';
import { type ComponentType, Fragment, type PropsWithChildren } from 'react';
import { App } from './App';
import { createAppRuntime } from './runtime/appRuntime';
import type { AppServices } from './services';

/** The app's composition root. The runtime is created outside React, so it also works with no screen mounted. */
export function registerApp(services: AppServices, Layout: ComponentType<PropsWithChildren> = Fragment): void {
    const runtime = createAppRuntime(services);
    registerRootComponent(() => (
        <Layout>
            <App runtime={runtime} />
        </Layout>
    ));
}

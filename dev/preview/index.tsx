/** The entry point of the browser preview. */
import '@/theme/configureTheme';
import './preview.css';
import { createFakeServices } from '@sidedesk/fakes/app/createFakeServices';
import type { PropsWithChildren, ReactNode } from 'react';
import { expoCrypto } from '@/platform/expoCrypto';
import { registerApp } from '@/registerApp';
import type { DiscoveredComputer } from '@/services';
import { IframeHtmlView } from './IframeHtmlView';
import { SidePanelLayout } from './SidePanelLayout';

const fakeServices = createFakeServices({
    storage: localStorage,
    crypto: expoCrypto,
    createWebSocket: (url) => new WebSocket(url),
});

// A browser cannot use mDNS, so `npm run dev` passes in its daemon's announcement.
const announcementJson = process.env.EXPO_PUBLIC_DISCOVERED_COMPUTER;
if (announcementJson) {
    fakeServices.discovery.announceComputers([JSON.parse(announcementJson) as DiscoveredComputer]);
}

document.addEventListener('visibilitychange', () => fakeServices.lifecycle.setForeground(!document.hidden));

// The end-to-end tests and the browser console control the fakes through this global.
Object.assign(globalThis, { fakeServices });

// The end-to-end tests share one build, and each stores the address of its own server.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? localStorage.getItem('serverUrl') ?? undefined;

function PanelLayout({ children }: PropsWithChildren): ReactNode {
    return (
        <SidePanelLayout services={fakeServices} serverUrl={serverUrl}>
            {children}
        </SidePanelLayout>
    );
}

const hasPanel = new URLSearchParams(location.search).has('panel');
registerApp({ ...fakeServices, serverUrl, HtmlView: IframeHtmlView }, hasPanel ? PanelLayout : undefined);

import { expect, it } from 'vitest';
import { describeDiscovery, describeListener } from './networkFindings';

it('finds nothing wrong with a listener on the local network', () => {
    expect(describeListener([{ host: '192.0.2.1', port: 7420 }])).toEqual({ summary: 'listening at 192.0.2.1:7420' });
});

it('does not report an announcement on a computer without a network', () => {
    expect(describeDiscovery('announced', []).remedy).toContain('Wi-Fi or Ethernet');
});

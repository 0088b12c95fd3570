import { DEFAULT_DAEMON_PORT, type NetworkAddress, parsePort } from '@sidedesk/protocol';
import { z } from 'zod';

const HOST_AND_PORT_PATTERN = /^(?:\[([^\]]+)\]|([^:]+))(?::(.*))?$/;

function isValidHost(host: string): boolean {
    if (host.includes(':')) {
        return z.regexes.ipv6.test(host);
    }
    // Digits and dots alone form a valid host name, but here they can only be a mistyped IPv4 address.
    return /^[\d.]+$/.test(host) ? z.regexes.ipv4.test(host) : z.regexes.hostname.test(host);
}

/** Parses a typed address: a host name or IP address, with an optional scheme and port. Throws a `RangeError`. */
export function parseAddress(addressText: string): NetworkAddress {
    // NFKC maps the full-width digits and colon of East Asian keyboards to ASCII.
    const authority = addressText
        .normalize('NFKC')
        .trim()
        .replace(/^(ws|http):\/\//i, '')
        .replace(/\/$/, '');
    if (z.regexes.ipv6.test(authority)) {
        return { host: authority, port: DEFAULT_DAEMON_PORT };
    }
    const [, bracketedHost, plainHost, portText] = HOST_AND_PORT_PATTERN.exec(authority) ?? [];
    const host = (bracketedHost ?? plainHost)?.trim();
    if (!host || !isValidHost(host)) {
        throw new RangeError(`addressText must be a host or host:port, received "${addressText}"`);
    }
    return { host, port: portText === undefined ? DEFAULT_DAEMON_PORT : parsePort(portText.trim()) };
}

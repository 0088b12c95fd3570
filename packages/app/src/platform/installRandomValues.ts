/** Hermes has no global `crypto`, which @noble/curves reads. Import this module before it. */
import { getRandomValues } from 'expo-crypto';

globalThis.crypto ??= { getRandomValues } as Crypto;

export * from './clientEnvironment';
export * from './ComputerConnection';
export * from './connectionOptions';
export * from './PairingClient';
export * from './parseAddress';
export * from './revokePairing';
export * from './ServerClient';
export * from './transferInChunks';

export async function openProcesses(phone, daemon, addresses) {
    await phone.pairWithDaemon(daemon, addresses);
    await phone.openTab('More');
    await phone.tapButton(/^Processes/);
}

import { useNavigation } from '@react-navigation/native';
import type { TerminalPurpose } from '@sidedesk/protocol';

/** Returns a function that switches to the Terminal tab, which then opens a terminal for `purpose`. */
export function useOpenTerminal(): (purpose: TerminalPurpose) => void {
    const navigation = useNavigation();
    return (purpose) => navigation.navigate('Tabs', { screen: 'Terminal', params: { purpose } }, { pop: true });
}

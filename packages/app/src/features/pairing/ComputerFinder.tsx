import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { CodeBox } from '@/components/CodeBox';
import { SectionCaption } from '@/components/SectionCaption';
import { pairingStrings } from '@/strings/pairing';
import { DiscoveredComputerList } from './DiscoveredComputerList';

/** The first step of pairing: the command to run, the computers nearby, and manual entry. */
export function ComputerFinder(): ReactNode {
    const navigation = useNavigation();
    return (
        <>
            <View>
                <SectionCaption text={pairingStrings.commandHint} />
                <CodeBox>{pairingStrings.pairCommand}</CodeBox>
            </View>
            <DiscoveredComputerList />
            <Button
                variant="link"
                label={pairingStrings.enterAddress}
                onPress={() => navigation.navigate('ManualAddress')}
            />
        </>
    );
}

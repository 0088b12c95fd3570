import { useNavigation } from '@react-navigation/native';
import { parseAddress } from '@sidedesk/client';
import { type ReactNode, useState } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ScrollContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { TextField } from '@/components/TextField';
import { pairingStrings } from '@/strings/pairing';

export function ManualAddressScreen(): ReactNode {
    const navigation = useNavigation();
    const [addressText, setAddressText] = useState('');
    const [rejectedText, setRejectedText] = useState<string>();

    function submitAddress(): void {
        try {
            const address = parseAddress(addressText);
            navigation.navigate('Pair', { name: address.host, addresses: [address] });
        } catch {
            setRejectedText(addressText);
        }
    }

    return (
        <StackScreen title={pairingStrings.addressTitle} hasConnectionBanner={false}>
            <ScrollContent>
                <AppText color="secondaryText">{pairingStrings.addressDescription}</AppText>
                <TextField
                    label={pairingStrings.addressLabel}
                    placeholder={pairingStrings.addressPlaceholder}
                    errorText={addressText === rejectedText ? pairingStrings.addressInvalid : undefined}
                    value={addressText}
                    onChangeText={setAddressText}
                    onSubmitEditing={submitAddress}
                    autoFocus
                    autoCapitalize="none"
                    autoCorrect={false}
                    inputMode="url"
                    enterKeyHint="next"
                />
                <Button label={pairingStrings.continue} onPress={submitAddress} />
            </ScrollContent>
        </StackScreen>
    );
}

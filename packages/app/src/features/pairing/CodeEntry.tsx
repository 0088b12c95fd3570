import { PAIRING_CODE_LENGTH } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { DigitInput } from '@/components/DigitInput';
import { ScrollContent } from '@/components/ScrollContent';
import { pairingStrings } from '@/strings/pairing';
import { StepHeading } from './StepHeading';

interface CodeEntryProps {
    computerName: string;
    isChecking: boolean;
    errorText?: string;
    onSubmit: (code: string) => Promise<void>;
}

export function CodeEntry({ computerName, isChecking, errorText, onSubmit }: CodeEntryProps): ReactNode {
    const [code, setCode] = useState('');

    function handleChange(digits: string): void {
        // The input stays editable during the check, because disabling it would close the keyboard.
        if (isChecking) {
            return;
        }
        setCode(digits);
        if (digits.length === PAIRING_CODE_LENGTH) {
            void onSubmit(digits).then(() => setCode(''));
        }
    }

    return (
        <ScrollContent>
            <StepHeading
                title={pairingStrings.codeHeading}
                description={pairingStrings.formatCodeDescription(computerName)}
            />
            <DigitInput
                label={pairingStrings.codeLabel}
                digitCount={PAIRING_CODE_LENGTH}
                digits={code}
                onChange={handleChange}
            />
            {isChecking && (
                <AppText color="tertiaryText" isCentered aria-live="polite">
                    {pairingStrings.checkingCode}
                </AppText>
            )}
            {errorText !== undefined && <Banner message={errorText} />}
        </ScrollContent>
    );
}

import { type ReactNode, useState } from 'react';
import { DigitInput } from './DigitInput';
import { ScrollContent } from './ScrollContent';
import { Spinner } from './Spinner';
import { StepHeading } from './StepHeading';

interface CodeEntryProps {
    title: string;
    description: string;
    label: string;
    digitCount: number;
    isChecking: boolean;
    /** Called with the last digit. The cells are cleared when it resolves. */
    onSubmit: (code: string) => Promise<void>;
    children: ReactNode;
}

export function CodeEntry({
    title,
    description,
    label,
    digitCount,
    isChecking,
    onSubmit,
    children,
}: CodeEntryProps): ReactNode {
    const [code, setCode] = useState('');

    function handleChange(digits: string): void {
        // The input stays editable during the check, because disabling it would close the keyboard.
        if (isChecking) {
            return;
        }
        setCode(digits);
        if (digits.length === digitCount) {
            void onSubmit(digits).then(() => setCode(''));
        }
    }

    return (
        <ScrollContent>
            <StepHeading title={title} description={description} />
            <DigitInput label={label} digitCount={digitCount} digits={code} onChange={handleChange} />
            {isChecking && <Spinner />}
            {children}
        </ScrollContent>
    );
}

import { emailSchema } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { ScrollContent } from '@/components/ScrollContent';
import { StepHeading } from '@/components/StepHeading';
import { TextField } from '@/components/TextField';
import { signInStrings } from '@/strings/subscription';
import { useAccountMutation } from './accountHooks';
import { RetryBanner } from './RetryBanner';

interface SignInEmailFormProps {
    initialEmail: string;
    onCodeSent: (email: string) => void;
}

export function SignInEmailForm({ initialEmail, onCodeSent }: SignInEmailFormProps): ReactNode {
    const [emailText, setEmailText] = useState(initialEmail);
    const [rejectedText, setRejectedText] = useState<string>();
    const codeRequest = useAccountMutation((account, email: string) => account.requestCode(email));

    function submitEmail(): void {
        const email = emailSchema.safeParse(emailText).data;
        if (!email) {
            setRejectedText(emailText);
        } else if (!codeRequest.isPending) {
            codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) });
        }
    }

    return (
        <ScrollContent>
            <StepHeading title={signInStrings.emailHeading} description={signInStrings.emailDescription} />
            <TextField
                label={signInStrings.emailLabel}
                placeholder={signInStrings.emailPlaceholder}
                errorText={emailText === rejectedText ? signInStrings.emailInvalid : undefined}
                value={emailText}
                onChangeText={setEmailText}
                onSubmitEditing={submitEmail}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                autoFocus
            />
            <RetryBanner error={codeRequest.error} onRetry={submitEmail} />
            <Button label={signInStrings.sendCode} onPress={submitEmail} isPending={codeRequest.isPending} />
        </ScrollContent>
    );
}

import { SIGN_IN_CODE_LENGTH } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CodeEntry } from '@/components/CodeEntry';
import { signInStrings } from '@/strings/subscription';
import { useAccountMutation } from './accountHooks';
import { RetryBanner } from './RetryBanner';

export function SignInCodeForm({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }): ReactNode {
    const verification = useAccountMutation((account, code: string) => account.verifyCode(email, code));
    const codeRequest = useAccountMutation((account) => account.requestCode(email));

    function submitCode(code: string): Promise<void> {
        codeRequest.reset();
        return new Promise((resolve) => verification.mutate(code, { onSettled: () => resolve() }));
    }

    function resendCode(): void {
        verification.reset();
        codeRequest.mutate();
    }

    return (
        <CodeEntry
            title={signInStrings.codeHeading}
            description={signInStrings.formatCodeDescription(email)}
            label={signInStrings.codeLabel}
            digitCount={SIGN_IN_CODE_LENGTH}
            isChecking={verification.isPending}
            onSubmit={submitCode}
        >
            {verification.isError && (
                <RetryBanner error={verification.error} onRetry={() => verification.mutate(verification.variables)} />
            )}
            <RetryBanner error={codeRequest.error} onRetry={resendCode} />
            {codeRequest.isSuccess && <Banner tone="success" icon="mail-outline" message={signInStrings.codeResent} />}
            <View>
                <Button
                    variant="link"
                    label={signInStrings.resendCode}
                    onPress={resendCode}
                    isPending={codeRequest.isPending}
                    isDisabled={verification.isPending}
                />
                <Button variant="link" label={signInStrings.changeEmail} onPress={onChangeEmail} />
            </View>
        </CodeEntry>
    );
}

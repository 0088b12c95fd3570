import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { StackScreen } from '@/components/StackScreen';
import { useAccountState } from '@/runtime/runtimeHooks';
import { signInStrings } from '@/strings/subscription';
import { SignInCodeForm } from './SignInCodeForm';
import { SignInEmailForm } from './SignInEmailForm';

export function SignInScreen(): ReactNode {
    const navigation = useNavigation();
    const isSignedIn = useAccountState().session !== undefined;
    const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });

    useFocusEffect(
        useCallback(() => {
            if (isSignedIn) {
                navigation.goBack();
            }
        }, [isSignedIn, navigation]),
    );

    return (
        <StackScreen title={signInStrings.title} hasConnectionBanner={false}>
            {isCodeSent ? (
                <SignInCodeForm email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />
            ) : (
                <SignInEmailForm
                    initialEmail={email}
                    onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
                />
            )}
        </StackScreen>
    );
}

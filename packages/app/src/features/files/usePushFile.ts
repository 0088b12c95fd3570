import { StackActions, useNavigation } from '@react-navigation/native';

/** Opens `path` on top of the current File screen, whose parameters `navigate` would replace. */
export function usePushFile(): (path: string) => void {
    const navigation = useNavigation();
    return (path) => navigation.dispatch(StackActions.push('File', { path }));
}

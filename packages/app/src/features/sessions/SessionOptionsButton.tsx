import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';
import { sessionStrings } from '@/strings/sessions';

export function SessionOptionsButton({ sessionId }: { sessionId: string }): ReactNode {
    const navigation = useNavigation();
    return (
        <IconButton
            icon="ellipsis-horizontal"
            label={sessionStrings.sessionOptions}
            onPress={() => navigation.navigate('SessionDetails', { sessionId })}
        />
    );
}

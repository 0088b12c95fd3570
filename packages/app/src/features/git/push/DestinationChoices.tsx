import type { PushDestination } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { pushStrings } from '@/strings/git';
import { formatDestination } from '../gitNames';
import type { ReadyPushPreview } from './usePush';

interface DestinationChoicesProps {
    preview: ReadyPushPreview;
    isDisabled: boolean;
    onSelect: (destination: PushDestination) => void;
}

export function DestinationChoices({ preview, isDisabled, onSelect }: DestinationChoicesProps): ReactNode {
    const isOffline = useIsOffline();
    const { branchName, destination, destinationChoices, isNewBranch } = preview;
    const hasAlternatives = destinationChoices.length > 1;
    const description = isNewBranch ? pushStrings.formatNewBranch(branchName) : pushStrings.formatSource(branchName);
    return (
        <ListGroup caption={pushStrings.destination}>
            {destinationChoices.map((choice) => {
                const name = formatDestination(choice);
                const isSelected = name === formatDestination(destination);
                return (
                    <ListRow
                        key={name}
                        icon="cloud-upload-outline"
                        title={name}
                        subtitle={isSelected ? description : undefined}
                        isSelected={hasAlternatives && isSelected}
                        isDisabled={isDisabled || isOffline}
                        onPress={hasAlternatives ? () => onSelect(choice) : undefined}
                    />
                );
            })}
        </ListGroup>
    );
}

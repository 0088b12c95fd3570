import { type ReactNode, useState } from 'react';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useRuntime } from '@/runtime/runtimeHooks';
import { tourStrings } from '@/strings/tours';

export function RepeatToursRow(): ReactNode {
    const { preferences } = useRuntime();
    const [wasReset, setWasReset] = useState(false);
    return (
        <ListRow
            icon="bulb-outline"
            title={tourStrings.repeatTitle}
            subtitle={wasReset ? tourStrings.repeatConfirmation : tourStrings.repeatDescription}
            accessory={
                <Icon
                    name={wasReset ? 'checkmark' : 'refresh'}
                    size={18}
                    color={wasReset ? 'success' : 'tertiaryText'}
                />
            }
            onPress={() => void preferences.updateValues({ toursSeen: [] }).then(() => setWasReset(true))}
        />
    );
}

import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { appTheme } from '@/theme/appTheme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Spinner } from './Spinner';

const TRACK_COLORS = { false: appTheme.tones.neutral.border, true: appTheme.colors.accent };

interface SwitchRowProps {
    icon: IconName;
    title: string;
    subtitle: string;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
    isPending?: boolean;
    isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isPending, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
    return (
        <ListRow
            {...rowProps}
            accessory={
                <>
                    {isPending && <Spinner />}
                    <Switch
                        aria-label={rowProps.title}
                        value={isOn}
                        onValueChange={onChange}
                        disabled={isDisabled || isPending}
                        hitSlop={appTheme.spacing.md}
                        trackColor={TRACK_COLORS}
                        thumbColor={appTheme.colors.primaryText}
                        ios_backgroundColor={TRACK_COLORS.false}
                    />
                </>
            }
        />
    );
}

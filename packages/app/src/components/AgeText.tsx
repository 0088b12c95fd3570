import { type ReactNode, useEffect, useState } from 'react';
import { formatAge } from '@/formatting/formatAge';
import { AppText } from './AppText';

const REFRESH_INTERVAL_MS = 30_000;

export function AgeText({ timestamp }: { timestamp: number }): ReactNode {
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), REFRESH_INTERVAL_MS);
        return () => clearInterval(timer);
    }, []);
    return (
        <AppText variant="metadata" color="tertiaryText">
            {formatAge(timestamp, now)}
        </AppText>
    );
}

import { hashKey } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { StackScreen } from '@/components/StackScreen';
import { joinDetails } from '@/formatting/joinDetails';
import type { ScreenProps } from '@/navigation/screenTable';
import { usePolledQuery } from '@/runtime/pollingHooks';
import { ciStrings } from '@/strings/ci';
import { LIST_POLL_INTERVAL_MS } from '../ciQueries';
import { CiStatusBadge } from '../CiStatusBadge';
import { ProviderContent } from '../ProviderContent';
import type { CiRoutes } from '../routes';
import { LogList } from './LogList';
import { LogToolbar } from './LogToolbar';
import type { LogWindow } from './logWindow';
import { MissingLogState } from './MissingLogState';
import { useLogReader } from './useLogReader';

function JobLog({ provider, reference, jobId }: CiRoutes['JobLog']): ReactNode {
    const { reader, logWindow: loadedWindow, failure, pendingPosition } = useLogReader({ ...reference, jobId });
    const job = usePolledQuery('ci.pipeline', reference, LIST_POLL_INTERVAL_MS).data?.jobs.find(
        ({ id }) => id === jobId,
    );
    const query = {
        data: loadedWindow,
        error: failure?.error,
        isFetching: pendingPosition !== undefined,
        refetch: (): void => reader.retryFailedPage(),
    };

    function renderLog(logWindow: LogWindow): ReactNode {
        const lastPage = logWindow.pages.at(-1);
        if (!lastPage) {
            return <MissingLogState provider={provider} job={job} />;
        }
        if (lastPage.endOffset === 0 && lastPage.continuation === 'none') {
            return <EmptyState icon="document-text-outline" title={ciStrings.emptyLogTitle} />;
        }
        return (
            <>
                <LogList key={logWindow.generation} reader={reader} logWindow={logWindow} />
                <LogToolbar reader={reader} statusBadge={job && <CiStatusBadge status={job.status} />} />
            </>
        );
    }

    return (
        <ProviderContent provider={provider} query={query}>
            {renderLog}
        </ProviderContent>
    );
}

export function JobLogScreen({ route: { params } }: ScreenProps<CiRoutes['JobLog']>): ReactNode {
    return (
        <StackScreen
            title={params.jobName}
            subtitle={joinDetails(ciStrings.providers[params.provider], params.reference.project)}
        >
            <JobLog key={hashKey([params])} {...params} />
        </StackScreen>
    );
}

import { getErrorMessage, hasErrorCode, type MethodResult, type PackageScript } from '@sidedesk/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { CodeBox } from '@/components/CodeBox';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { NotSharedState } from '@/features/sharing/NotSharedState';
import { revealHiddenCharacters } from '@/formatting/revealHiddenCharacters';
import { commonStrings } from '@/strings/common';
import { describeError } from '@/strings/errors';
import { processStrings } from '@/strings/processes';

interface ScriptChoicesProps {
    query: UseQueryResult<MethodResult<'proc.scripts'>>;
    selectedName: string;
    onSelect: (scriptName: string) => void;
}

export function ScriptChoices({ query, selectedName, onSelect }: ScriptChoicesProps): ReactNode {
    function renderScript({ name, body }: PackageScript): ReactNode {
        return (
            <ListRow
                key={name}
                title={revealHiddenCharacters(name)}
                subtitle={revealHiddenCharacters(body)}
                isSelected={name === selectedName}
                onPress={() => onSelect(name)}
            />
        );
    }

    if (hasErrorCode(query.error, 'not_shared')) {
        return <NotSharedState />;
    }
    if (hasErrorCode(query.error, 'package_json_invalid')) {
        return (
            <>
                <Banner
                    message={describeError(query.error)}
                    action={{
                        label: commonStrings.retry,
                        isPending: query.isFetching,
                        onPress: () => void query.refetch(),
                    }}
                />
                <CodeBox>{revealHiddenCharacters(getErrorMessage(query.error))}</CodeBox>
            </>
        );
    }
    if (hasErrorCode(query.error, 'package_json_missing') || query.data?.scripts.length === 0) {
        return (
            <EmptyState
                icon="document-text-outline"
                title={processStrings.noScriptsTitle}
                description={processStrings.noScriptsDescription}
            />
        );
    }
    return (
        <QueryContent query={query}>
            {({ scripts }) => <ListGroup caption={processStrings.scriptCaption}>{scripts.map(renderScript)}</ListGroup>}
        </QueryContent>
    );
}

import { formatAddress, type NetworkAddress } from '@sidedesk/protocol';

export function formatAddressList(addresses: NetworkAddress[]): string {
    return addresses.map(formatAddress).join(' or ') || 'no network address';
}

/** Prints rows with aligned columns, or `emptyText` when there are none. */
export function printTable(rows: string[][], emptyText = ''): void {
    const getColumnWidth = (columnIndex: number): number =>
        Math.max(...rows.map((row) => row[columnIndex]?.length ?? 0));
    const lines = rows.map((row) =>
        row
            .map((cell, columnIndex) => cell.padEnd(getColumnWidth(columnIndex)))
            .join('  ')
            .trimEnd(),
    );
    console.log(lines.join('\n') || emptyText);
}

import dayjs from 'dayjs';

export function formatDate(timestamp: number): string {
    return dayjs(timestamp).format('D MMMM YYYY');
}

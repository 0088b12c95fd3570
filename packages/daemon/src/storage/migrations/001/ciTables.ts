export const CI_TABLES = '';

// A browser's XMLHttpRequest transfers binary data directly.
export const downloadAdapter = 'xhr';

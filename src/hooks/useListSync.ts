export function useListSync() {}

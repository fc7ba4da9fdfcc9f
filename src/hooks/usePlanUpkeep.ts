export function usePlanUpkeep() {}

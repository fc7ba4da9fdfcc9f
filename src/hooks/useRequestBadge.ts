export const useRequestBadge = () => 0;

export interface StatisticsActions {}

import {object} from 'yup';
import {choiceField, idField} from '../fields';
import type {Dashboard} from './dashboard';
import {PERIODS, type Period} from './periods';

export const periodSchema = object({period: choiceField(PERIODS)});
export const viewSchema = object({productId: idField()});

export interface StatisticsActions {
  readDashboard: {input: {period: Period}; result: Dashboard};
  countView: {input: {productId: string}; result: null};
}

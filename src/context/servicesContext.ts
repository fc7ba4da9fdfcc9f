import type {AppServices} from '../services/appServices';
import {createRequiredContext} from './requiredContext';

export const [ServicesContext, useServices] =
  createRequiredContext<AppServices>('ServicesContext');

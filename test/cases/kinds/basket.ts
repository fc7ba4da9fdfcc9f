import {solved} from '../../support/basket';

export const run = ({costs, maxStops}) => solved(costs, maxStops);

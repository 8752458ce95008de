import * as common from './common';
import * as drivers from './drivers';
import * as orders from './orders';
import * as reports from './reports';

export const en = { ...common, ...drivers, ...orders, ...reports };

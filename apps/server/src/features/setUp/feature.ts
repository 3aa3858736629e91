import * as endpoints from '@studio/domain/setUp/endpoints';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { getSetUp } from './getSetUp.ts';

export const setUp: Feature = { routes: [route(endpoints.getSetUp, getSetUp)] };

import * as endpoints from '@studio/domain/contracts/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { getContract, getStatement } from './readContracts.ts';
import { signContract } from './signContract.ts';
import { voidContract } from './voidContract.ts';

export const contracts: Feature = {
  routes: [
    route(endpoints.getContract, getContract),
    route(endpoints.getStatement, getStatement),
    writeRoute(endpoints.signContract, signContract),
    writeRoute(endpoints.voidContract, voidContract),
  ],
};

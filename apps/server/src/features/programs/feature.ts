import * as endpoints from '@studio/domain/programs/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { analysePriceFile, confirmPriceFile } from './priceFiles.ts';
import { exportPrices, listPrices } from './readPrices.ts';
import { getLastPricedProgram, getProgram, listPrograms } from './readPrograms.ts';
import { createProgram, updateProgram } from './saveProgram.ts';
import { trashedProgram, trashProgram } from './trashProgram.ts';

export const programs: Feature = {
  routes: [
    route(endpoints.listPrograms, listPrograms),
    route(endpoints.getProgram, getProgram),
    route(endpoints.getLastPricedProgram, getLastPricedProgram),
    route(endpoints.listPrices, listPrices),
    route(endpoints.exportPrices, exportPrices),
    route(endpoints.analysePriceFile, analysePriceFile),
    route(endpoints.confirmPriceFile, confirmPriceFile),
    writeRoute(endpoints.createProgram, createProgram),
    writeRoute(endpoints.updateProgram, updateProgram),
    writeRoute(endpoints.trashProgram, trashProgram),
  ],
  trashKinds: [trashedProgram],
};

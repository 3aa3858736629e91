import * as endpoints from '@studio/domain/episodes/endpoints';
import * as steps from '@studio/domain/episodes/steps';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { createEpisodes } from './createEpisodes.ts';
import { endFilming, startFilming } from './filming.ts';
import { finishPreparation } from './preparation.ts';
import { finishPromotion, setPromotionBudget, startPromotion, stopPromotion } from './promotion.ts';
import { correctPostLink, postponePublishing, publish } from './publishing.ts';
import { countEpisodes, getEpisode, listEpisodes } from './readEpisodes.ts';
import { reportOverdueEpisodes } from './reportOverdueEpisodes.ts';
import { deliverResults, resultsPurpose } from './results.ts';
import { lastTeamOf } from './team.ts';
import { trashEpisode, trashedEpisode } from './trashEpisode.ts';
import { updateEpisode } from './updateEpisode.ts';

export const episodes: Feature = {
  routes: [
    route(endpoints.listEpisodes, listEpisodes),
    route(endpoints.countEpisodes, countEpisodes),
    route(endpoints.getEpisode, getEpisode),
    route(endpoints.getLastTeam, ({ db }, { clientId }) => lastTeamOf(db, clientId)),
    writeRoute(endpoints.createEpisodes, createEpisodes),
    writeRoute(endpoints.updateEpisode, updateEpisode),
    writeRoute(steps.finishPreparation, finishPreparation),
    writeRoute(steps.startFilming, startFilming),
    writeRoute(steps.endFilming, endFilming),
    writeRoute(steps.publish, publish),
    writeRoute(steps.correctPostLink, correctPostLink),
    writeRoute(steps.postponePublishing, postponePublishing),
    writeRoute(steps.setPromotionBudget, setPromotionBudget),
    writeRoute(steps.startPromotion, startPromotion),
    writeRoute(steps.stopPromotion, stopPromotion),
    writeRoute(steps.finishPromotion, finishPromotion),
    writeRoute(steps.deliverResults, deliverResults),
    writeRoute(endpoints.trashEpisode, trashEpisode),
  ],
  trashKinds: [trashedEpisode],
  jobs: [reportOverdueEpisodes],
  mediaPurposes: [resultsPurpose],
};

import * as requests from '@studio/domain/videos/editRequests';
import * as endpoints from '@studio/domain/videos/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { clearWithdrawnVideos } from './clearWithdrawnVideos.ts';
import { editImagePurpose, editVoicePurpose } from './editRequests/attachments.ts';
import { setEditRequestDone, withdrawEditRequest } from './editRequests/changeEditRequest.ts';
import { listEditRequests } from './editRequests/listEditRequests.ts';
import { requestEdit } from './editRequests/requestEdit.ts';
import { approveVideo, finishEditing } from './endEditing.ts';
import { getReview, listAwaitingReview } from './readVideos.ts';
import { sendReadyMessage } from './releaseVideo.ts';
import { completeVideoLadder, giveUpOnVideo, makeVideoPlayable } from './transcodeVideo.ts';
import { videoPurpose } from './uploadVideo.ts';
import { withdrawVideo } from './withdrawVideo.ts';

export const videos: Feature = {
  routes: [
    route(endpoints.getReview, getReview),
    route(endpoints.listAwaitingReview, listAwaitingReview),
    writeRoute(endpoints.sendReadyMessage, sendReadyMessage),
    writeRoute(endpoints.withdrawVideo, withdrawVideo),
    writeRoute(endpoints.approveVideo, approveVideo),
    writeRoute(endpoints.finishEditing, finishEditing),
    route(requests.listEditRequests, listEditRequests),
    writeRoute(requests.requestEdit, requestEdit),
    writeRoute(requests.setEditRequestDone, setEditRequestDone),
    writeRoute(requests.withdrawEditRequest, withdrawEditRequest),
  ],
  jobs: [giveUpOnVideo, makeVideoPlayable, completeVideoLadder, clearWithdrawnVideos],
  mediaPurposes: [videoPurpose, editImagePurpose, editVoicePurpose],
};

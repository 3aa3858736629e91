import * as endpoints from '@studio/domain/auth/endpoints';
import type { Feature } from '../../feature.ts';
import { publicRoute, route, writeRoute } from '../../http/route.ts';
import { choosePassword } from './choosePassword.ts';
import { clearExpiredCredentials } from './clearExpiredCredentials.ts';
import { chooseLanguage, readProfile } from './profile.ts';
import { refreshTokens } from './refreshTokens.ts';
import { signIn } from './signIn.ts';
import { signOut } from './signIns.ts';

export const auth: Feature = {
  routes: [
    publicRoute(endpoints.signIn, signIn),
    publicRoute(endpoints.refresh, refreshTokens),
    publicRoute(endpoints.signOut, signOut),
    route(endpoints.getProfile, (context) => readProfile(context, context.actor.id)),
    route(endpoints.choosePassword, choosePassword),
    writeRoute(endpoints.chooseLanguage, chooseLanguage),
  ],
  jobs: [clearExpiredCredentials],
};

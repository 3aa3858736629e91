import * as endpoints from '@studio/domain/clients/endpoints';
import * as names from '@studio/domain/clients/names';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { deletionCheckRoute } from '../trash/deletionCheckRoute.ts';
import { listClientNames } from './names.ts';
import { getClient, listClients } from './readClients.ts';
import { createClient, updateClient } from './saveClient.ts';
import { obstacleToDeletingClient, trashClient, trashedClient } from './trashClient.ts';

export const clients: Feature = {
  routes: [
    route(endpoints.listClients, listClients),
    route(names.listClientNames, listClientNames),
    route(endpoints.getClient, getClient),
    deletionCheckRoute(endpoints.checkClientDeletion, (context, id) =>
      obstacleToDeletingClient(context.db, context, id),
    ),
    writeRoute(endpoints.createClient, createClient),
    writeRoute(endpoints.updateClient, updateClient),
    writeRoute(endpoints.trashClient, trashClient),
  ],
  trashKinds: [trashedClient],
};

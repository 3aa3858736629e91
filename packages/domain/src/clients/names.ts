import { endpoint } from '../api/endpoint.ts';
import { named, searchText } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';

export const listClientNames = endpoint({
  method: 'GET',
  path: '/client-names',
  summary: 'List the clients whose name the caller may see, for picking one',
  roles: ['publisher', 'marketing', 'operations', 'management'],
  topics: ['clients', 'episodes'],
  input: pageRequest.extend({ search: searchText }),
  output: pageOf(named),
});

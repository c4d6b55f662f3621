import { z } from 'zod';
import { endpoint } from './endpoint';
import { pageOf, pageQuery, searchText } from './fields';

export const placeSchema = z.object({
  id: z.number(),
  name: z.string(),
  region: z.string().nullable(),
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Place = z.infer<typeof placeSchema>;

export const searchPlaces = endpoint({
  method: 'GET',
  path: '/places',
  summary: 'Cities and towns by name, best first',
  topics: [],
  query: pageQuery(10).extend({ q: searchText }),
  reply: pageOf(placeSchema),
});

import { orRefusal } from '@sycee/domain/errors';
import { parsePublicId } from '@sycee/domain/public-id';

export interface Search {
  query: string;
  cursor?: string;
  limit: number;
}

/** What was typed into a search box, with a Sycee ID in the form in which it is stored. */
export function searchTerm(query: string): string {
  const publicId = orRefusal(() => parsePublicId(query));
  return typeof publicId === 'string' ? publicId : query;
}

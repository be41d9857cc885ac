import { findEntryByIdentifier, searchCatalog } from '@/domain/security/catalog-search';
import { parseSecurityQuery } from '@/domain/security/security-query';

/** False for a ticker such as SPY, which is only a prefix of bundled ones. */
export function isCatalogQuery(text) {
  const query = parseSecurityQuery(text);
  return query.kind === 'name'
    ? searchCatalog(query).length > 0
    : findEntryByIdentifier(query) !== undefined;
}

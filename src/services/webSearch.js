import { mendSurrogates } from '../utils/text';

export const SEARCH_ENGINES = {
  google: { name: 'Google', address: 'https://www.google.com/search?q=' },
  bing: { name: 'Bing', address: 'https://www.bing.com/search?q=' },
  duckduckgo: { name: 'DuckDuckGo', address: 'https://duckduckgo.com/?q=' },
};

export const searchAddress = (engine, query) =>
  SEARCH_ENGINES[engine].address + encodeURIComponent(mendSurrogates(query));

export const FACTORY_SETTINGS = { badgeEnabled: true, defaultPostLimit: 140, searchEngine: 'google' };

// Hermes implements neither, so the app must work without them.
delete Intl.Segmenter;
delete Intl.PluralRules;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-15T12:00:00Z') });
});

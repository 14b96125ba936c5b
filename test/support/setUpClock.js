// Every test starts on Saturday 9 January 2027 at 10:00 UTC, with fake timers.
beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-09T10:00:00Z') });
});

// The app logs an error only for a bug, so one fails the test. The exceptions come
// from inside React Native and React Navigation, whose own timers run in real time.
const LIBRARY_NOISE =
  /not wrapped in act|InteractionManager has been deprecated/;

let logged = [];
for (const level of ['warn', 'error']) {
  jest.spyOn(console, level).mockImplementation((...parts) => {
    if (!LIBRARY_NOISE.test(parts[0])) {
      logged.push(parts);
    }
  });
}

afterEach(() => {
  const inThisTest = logged;
  logged = [];
  expect(inThisTest).toEqual([]);
});

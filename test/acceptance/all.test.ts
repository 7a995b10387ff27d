// One test file, since each one costs a phone project several seconds to load React Native.
describe.each(['browsing', 'scouting', 'curating'])('%s', (scenarios) => {
  jest.requireActual(`./${scenarios}`);
});

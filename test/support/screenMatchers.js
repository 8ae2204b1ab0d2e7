// Matchers for a phone of the app room. A failure prints what was on its screen.

const matcher = (verb, isThere, listAll) => (phone, wanted) => {
  const pass = isThere(phone, wanted);
  return {
    pass,
    message: () =>
      [
        `Expected ${phone.name}'s phone ${pass ? 'not ' : ''}to ${verb}: ${wanted}`,
        'On its screen:',
        ...listAll(phone).map(text => `  ${text}`),
      ].join('\n'),
  };
};

expect.extend({
  toShow: matcher(
    'show',
    (phone, text) => phone.shows(text),
    phone => phone.texts(),
  ),
  toHaveControl: matcher(
    'have the control',
    (phone, name) => phone.hasControl(name),
    phone => phone.controlNames(),
  ),
});

// The steps that most tours start from.

const passAgeGate = async phone => {
  await phone.fill({Day: '1', Month: '1', Year: '1990'});
  await phone.press('Continue');
};

// Leaves a new user, Sam Rivera, on Radar.
const signUp = async phone => {
  await passAgeGate(phone);
  await phone.fill({'E-mail': 'sam@example.com', Password: 'a long password'});
  await phone.press('Create account');
  await phone.fill({
    'Display name': 'Sam Rivera',
    Headline: 'Building tools for clinics',
  });
  await phone.press('Start-ups', 'Health', 'Running', 'Save');
  await phone.press('Continue', 'Not now');
};

// Leaves one of the test logins on Radar.
const signIn = async (phone, email) => {
  await passAgeGate(phone);
  await phone.press('I have an account');
  await phone.fill({'E-mail': email, Password: 'earshot-dev'});
  await phone.press('Sign in', 'Continue', 'Not now');
};

// Has a simulated person act on their match with Sam.
const towardsUs = (person, ...order) =>
  person.evaluate(({radio}, [command, text]) => {
    const us = radio.matches().find(match => match.peerName === 'Sam Rivera');
    return radio[command](us.peerKey, text);
  }, order);

export {passAgeGate, signIn, signUp, towardsUs};

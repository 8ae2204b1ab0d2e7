import {signUp} from './steps.js';

const tourAssistant = async ({page, phone, shoot}) => {
  const ask = async question => {
    await phone.fill({Question: question});
    await phone.press('Send');
  };

  await signUp(phone);
  await phone.press('Settings', 'Assistant');
  await shoot('assistant-empty');
  await phone.press('What does stealth do?');
  await phone.see('19 questions left');
  await shoot('assistant');
  await phone.press('Report this reply');
  await shoot('assistant-report');
  await phone.press('Back');

  await phone.set('Internet', false);
  await shoot('assistant-offline');
  await phone.set('Internet', true);
  await page.context().setOffline(true);
  await ask('How do I swap contacts?');
  await phone.see('Assistant unavailable');
  await shoot('assistant-unavailable');
  await page.context().setOffline(false);

  for (let left = 19; left > 0; left -= 1) {
    await ask('How do I swap contacts?');
  }
  await phone.see('reached the limit');
  await shoot('assistant-limit');
};

export {tourAssistant};

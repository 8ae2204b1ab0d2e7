// The web pages for someone with no app, at the size of the phone.
const tourAccountPages = async ({page, phone, shoot}) => {
  const {width, height} = await phone.frame.boundingBox();
  await page.setViewportSize({width, height});
  const shootPage = state => shoot(state, {frame: page.locator('html')});
  const press = (role, name) => page.getByRole(role, {name}).click();

  await page.goto(new URL('/delete-account', page.url()).href);
  await press('button', 'Delete my account');
  await shootPage('delete-account-errors');
  await press('link', 'Reset it by e-mail');
  await page.getByLabel('E-mail address').fill('sam@example.com');
  await shootPage('reset-password');
  await press('button', 'Send code');
  await page.getByLabel('Code').fill('12345678');
  await page.getByLabel('New password').fill('another password');
  await press('button', 'Change my password');
  await shootPage('new-password-wrong-code');

  await press('link', 'Delete account');
  await page.getByLabel('E-mail address').fill('olga@example.com');
  await page.getByLabel('Password').fill('earshot-dev');
  await page.getByLabel('Type DELETE').fill('DELETE');
  await press('button', 'Delete my account');
  await shootPage('account-deleted');
};

export {tourAccountPages};

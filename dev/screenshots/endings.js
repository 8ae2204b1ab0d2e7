const REFUSAL = {
  status: 401,
  json: {error: 'unauthorized', message: 'Sign in again.'},
};

const loseTheKey = ({disk}) => {
  disk.faults.isKeystoreBroken = false;
  return disk.keystore.remove(Object.keys(disk.contents.stores)[0]);
};

// The ways in which an account fails to open, or ends.
const tourEndings = async ({page, phone, iphone, shoot}) => {
  await phone.change(({system}) => (system.answers.isOwner = false));
  await phone.restart();
  await phone.see('Earshot is locked.');
  await shoot('locked');
  await phone.change(({disk}) => (disk.faults.isKeystoreBroken = true));
  await phone.restart();
  await phone.see('could not open');
  await shoot('open-failed');
  await phone.change(loseTheKey);
  await phone.press('Try again');
  await phone.see('no longer has the key');
  await shoot('key-missing');

  await page.route(/\/(profile|auth\/refresh)$/, route =>
    route.fulfill(REFUSAL),
  );
  await phone.press('Start afresh', 'Erase');
  await phone.see('Your session has ended');
  await page.unrouteAll();
  await shoot('session-ended');

  await iphone.press('Back', 'Back', 'Delete account');
  await iphone.fill({'Type DELETE to confirm': 'DELETE'});
  await iphone.press('Delete my account');
  await iphone.see('has been deleted');
  await shoot('account-deleted', iphone);
};

export {tourEndings};

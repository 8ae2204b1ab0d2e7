/* global window */

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];

const SAME_SPOT = 60;
const TAP_GAP = 450;

const drivePhone = (page, platform, title) => {
  const screen = page.frameLocator(`iframe[name=${platform}]`);
  const controls = page.getByRole('region', {name: title});
  const control = name =>
    CONTROL_ROLES.map(role => screen.getByRole(role, {name, exact: true}))
      .reduce((either, other) => either.or(other))
      .last();
  const text = words => screen.getByText(words).filter({visible: true}).last();

  // The app ignores a quick second tap at one spot, so wait as a person would.
  let lastTap = {time: 0, y: 0};
  const tap = async target => {
    await target.click({trial: true});
    const {y: top, height} = await target.boundingBox();
    const y = top + height / 2;
    if (Math.abs(y - lastTap.y) < SAME_SPOT) {
      await page.waitForTimeout(
        Math.max(0, lastTap.time + TAP_GAP - Date.now()),
      );
    }
    await target.click();
    lastTap = {time: Date.now(), y};
  };

  return {
    frame: page.locator(`iframe[name=${platform}]`),
    text,
    control,
    see: words => text(words).waitFor(),
    press: async (...names) => {
      for (const name of names) {
        await tap(control(name));
      }
    },
    fill: async fields => {
      for (const [name, value] of Object.entries(fields)) {
        await screen.getByLabel(name, {exact: true}).last().fill(value);
      }
    },
    // These three act on the phone from outside the app.
    set: (name, isOn) => controls.getByLabel(name).setChecked(isOn),
    restart: () => controls.getByRole('button', {name: 'Restart'}).click(),
    change: async edit => {
      const phone = await page.evaluateHandle(
        name => window.room.phones[name],
        platform,
      );
      await phone.evaluate(edit);
    },
  };
};

// Works the preview in Chromium, for the journeys and the screenshots.
const openPreview = async (browser, previewUrl, pageOptions) => {
  const page = await browser.newPage({
    viewport: {width: 1200, height: 960},
    ...pageOptions,
  });
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  await page.goto(previewUrl);
  return {
    page,
    errors,
    android: drivePhone(page, 'android', 'Android phone'),
    iphone: drivePhone(page, 'ios', 'iPhone'),
    advance: duration =>
      page.evaluate(time => window.room.advance(time), duration),
    jump: duration => page.evaluate(time => window.room.jump(time), duration),
    addPerson: person =>
      page.evaluateHandle(who => window.room.addPerson(who), person),
  };
};

export {openPreview};

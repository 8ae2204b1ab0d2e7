// Links that open the app. One that comes before the app listens waits for it,
// as the link that launches an app does.
const createLinks = () => {
  let listener = null;
  let launchUrl = null;

  const releaseApp = () => {
    listener = null;
  };

  const watch = onLink => {
    listener = onLink;
    if (launchUrl) {
      onLink(launchUrl);
      launchUrl = null;
    }
    return releaseApp;
  };

  const open = url => {
    if (listener) {
      listener(url);
    } else {
      launchUrl = url;
    }
  };

  return {service: {watch}, open, releaseApp};
};

export {createLinks};

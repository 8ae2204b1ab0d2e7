import {createDisk} from '../standIns/disk';

// Kept in the browser, so that a phone survives a reload of the page.
const openBrowserDisk = name =>
  createDisk(JSON.parse(localStorage.getItem(name)) ?? undefined, contents =>
    localStorage.setItem(name, JSON.stringify(contents)),
  );

export {openBrowserDisk};

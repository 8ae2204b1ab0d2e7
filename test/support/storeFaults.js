const WRONG_KEY = Buffer.alloc(32, 7).toString('base64');

// A test's phone holds one account.
const storeName = ({disk}) => Object.keys(disk.contents.stores)[0];

const recordsOf = phone => phone.disk.contents.stores[storeName(phone)];

export {WRONG_KEY, recordsOf, storeName};

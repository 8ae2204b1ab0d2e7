// A phone's storage and keystore, in memory. `contents` is plain JSON, and
// `onChange` is called with it after each write.
const createDisk = (contents = {stores: {}, keys: {}}, onChange = () => {}) => {
  const faults = {isFull: false, isKeystoreBroken: false, afterWrite: null};
  const {stores, keys} = contents;

  const change = edit => {
    edit();
    onChange(contents);
  };

  const openKeyValue = name => {
    stores[name] ??= {};
    const store = stores[name];
    const removeMany = async names =>
      change(() => names.forEach(key => delete store[key]));
    return {
      removeMany,
      getAllKeys: async () => Object.keys(store),
      getMany: async names =>
        Object.fromEntries(names.map(key => [key, store[key] ?? null])),
      setMany: async entries => {
        if (faults.isFull) {
          throw new Error('The disk is full');
        }
        change(() => Object.assign(store, entries));
        faults.afterWrite?.();
      },
      clear: () => removeMany(Object.keys(store)),
    };
  };

  const reachKeystore = async task => {
    if (faults.isKeystoreBroken) {
      throw new Error('The keystore is not available');
    }
    return task();
  };

  const keystore = {
    read: name => reachKeystore(() => keys[name] ?? null),
    write: (name, text) =>
      reachKeystore(() => change(() => (keys[name] = text))),
    remove: name => reachKeystore(() => change(() => delete keys[name])),
  };

  const erase = () =>
    change(() =>
      [stores, keys].forEach(all =>
        Object.keys(all).forEach(name => delete all[name]),
      ),
    );

  return {contents, erase, faults, keystore, openKeyValue};
};

export {createDisk};

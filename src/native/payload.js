// Bluetooth's limit on a value, which the largest MTU would exceed.
const MAX_VALUE_BYTES = 512;

const capPayload = length => Math.min(length, MAX_VALUE_BYTES);

export {capPayload};

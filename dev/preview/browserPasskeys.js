/* global PublicKeyCredential */

const asJsonOrNull = request =>
  request.then(
    credential => credential.toJSON(),
    error => (error.name === 'NotAllowedError' ? null : Promise.reject(error)),
  );

const browserPasskeys = {
  isSupported: () => true,
  create: options =>
    asJsonOrNull(
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options),
      }),
    ),
  get: options =>
    asJsonOrNull(
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options),
      }),
    ),
};

export {browserPasskeys};

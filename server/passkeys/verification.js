import {
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import {
  decodeAttestationObject,
  decodeClientDataJSON,
  isoBase64URL,
} from '@simplewebauthn/server/helpers';
import {expectedOfAnswer} from './challenges.js';

// WebAuthn's checks of a phone's answer: the library's, and those that it
// leaves to us.

const userHandleOf = userId => Buffer.from(userId);

// Nothing of ours asks for a passkey from a frame inside another site.
const isCrossOrigin = ({clientDataJSON}) =>
  Boolean(decodeClientDataJSON(clientDataJSON).crossOrigin);

// We ask for no attestation, and WebAuthn lets a client answer with none or
// with a self-attestation. Any other holds certificates, and to verify those the
// library may fetch addresses that they name.
const hasAllowedAttestation = ({attestationObject}) => {
  const attestation = decodeAttestationObject(
    isoBase64URL.toBuffer(attestationObject),
  );
  const format = attestation.get('fmt');
  const isSelfAttestation =
    format === 'packed' && !attestation.get('attStmt').get('x5c');
  return format === 'none' || isSelfAttestation;
};

// Resolves to the new passkey's `{id, publicKey, counter}`, or to null.
const verifyRegistration = async (context, userId, answer) => {
  if (
    isCrossOrigin(answer.response) ||
    !hasAllowedAttestation(answer.response)
  ) {
    return null;
  }
  const {verified, registrationInfo} = await verifyRegistrationResponse({
    response: answer,
    ...expectedOfAnswer(context, userId),
  });
  return verified && registrationInfo.credential.id === answer.id
    ? registrationInfo.credential
    : null;
};

// Resolves to `{newCounter}` if the stored passkey made this answer, or to null.
const verifyAssertion = async (
  context,
  {userId, publicKey, counter},
  answer,
) => {
  const namesOwner =
    answer.response.userHandle === userHandleOf(userId).toString('base64url');
  if (isCrossOrigin(answer.response) || !namesOwner) {
    return null;
  }
  const {verified, authenticationInfo} = await verifyAuthenticationResponse({
    response: answer,
    credential: {
      id: answer.id,
      publicKey: new Uint8Array(publicKey),
      counter: Number(counter),
    },
    ...expectedOfAnswer(context, null),
  });
  return verified ? authenticationInfo : null;
};

export {userHandleOf, verifyAssertion, verifyRegistration};

// An error whose message is written for the user. `field` names the form
// field at fault, if one is.
class Refusal extends Error {
  constructor(message, field) {
    super(message);
    this.field = field;
  }
}

export {Refusal};

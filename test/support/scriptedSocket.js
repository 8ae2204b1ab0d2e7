// A socket that answers a question with the given events, and then says nothing.
const scriptedSocket = events =>
  class {
    constructor() {
      Promise.resolve().then(() => this.onopen());
    }

    send(frame) {
      if (JSON.parse(frame).type === 'ask') {
        events.forEach(event =>
          event === 'close'
            ? this.onclose()
            : this.onmessage({data: JSON.stringify(event)}),
        );
      }
    }

    close() {}
  };

export {scriptedSocket};

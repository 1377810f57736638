/** Stands in for WebSocket. A test plays the server on the newest socket. */
export class FakeSocket {
	static opened = [];
	sent = [];

	constructor() {
		FakeSocket.opened.push(this);
	}

	static get newest() {
		return FakeSocket.opened.at(-1);
	}

	send(text) {
		this.sent.push(JSON.parse(text));
	}

	close() {
		this.closed = true;
	}

	deliver(frame) {
		this.onmessage({ data: JSON.stringify(frame) });
	}

	accept() {
		this.onopen();
		this.deliver({ type: "ready", signedIn: true });
	}

	drop() {
		this.onclose();
	}
}

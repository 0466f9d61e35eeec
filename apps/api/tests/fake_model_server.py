import json
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread
from typing import Literal, Self


def build_completion(content: str | None) -> str:
    return json.dumps({"choices": [{"message": {"content": content}}]})


@dataclass
class RecordedRequest:
    path: str
    model: str
    messages: list[dict[str, str]]


class FakeModelServer:
    """A chat-completions server on loopback that sends a configured response."""

    def __init__(self) -> None:
        self.status_code = 200
        self.body = ""
        self.behavior: Literal["respond", "hang", "disconnect"] = "respond"
        self.requests: list[RecordedRequest] = []
        self._stopped = Event()
        fake = self

        class Handler(BaseHTTPRequestHandler):
            def do_POST(self) -> None:
                fake._handle_request(self)

        self._server = ThreadingHTTPServer(("127.0.0.1", 0), Handler)
        self.url = f"http://127.0.0.1:{self._server.server_port}/v1"

    def __enter__(self) -> Self:
        Thread(target=self._server.serve_forever, args=(0.01,)).start()
        return self

    def __exit__(self, *_: object) -> None:
        self._stopped.set()
        self._server.shutdown()
        self._server.server_close()

    def _handle_request(self, handler: BaseHTTPRequestHandler) -> None:
        body = json.loads(handler.rfile.read(int(handler.headers["Content-Length"])))
        self.requests.append(RecordedRequest(handler.path, **body))
        if self.behavior == "hang":
            self._stopped.wait()
        if self.behavior == "respond":
            handler.send_response(self.status_code)
            handler.end_headers()
            handler.wfile.write(self.body.encode())

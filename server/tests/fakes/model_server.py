"""A chat-completions endpoint on a real socket, which records requests and returns any response a test assigns."""

import json
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

from dev.processes import HOST, find_free_port

REFLECTION_TEXT = "You paused, and “Finish thesis” is still yours. Start with one paragraph."


def build_completion(content, finish_reason="stop", **message_fields):
    message = {"role": "assistant", "content": content, **message_fields}
    return json.dumps({"choices": [{"message": message, "finish_reason": finish_reason}]})


@dataclass
class RecordedRequest:
    path: str
    headers: dict
    body: dict


class FakeModelServer(ThreadingHTTPServer):
    request_queue_size = 256

    def __init__(self):
        super().__init__((HOST, find_free_port()), CompletionHandler)
        self.base_url = f"http://{HOST}:{self.server_port}/v1"
        self.stop_event = Event()
        self.requests = []
        self.status = 200
        self.body = build_completion(REFLECTION_TEXT)
        self.dropped_request_count = 0
        self.header_delay_seconds = 0
        self.byte_delay_seconds = 0


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        request_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append(RecordedRequest(self.path, dict(self.headers), request_body))
        if len(self.server.requests) > self.server.dropped_request_count:
            with suppress(ConnectionError):
                self.write_response(self.server.body.encode())

    def write_response(self, body):
        self.server.stop_event.wait(self.server.header_delay_seconds)
        self.send_response_only(self.server.status)
        self.send_header("Content-Length", len(body))
        self.end_headers()

        chunk_size = 1 if self.server.byte_delay_seconds else 65536
        for offset in range(0, len(body), chunk_size):
            self.wfile.write(body[offset : offset + chunk_size])
            self.server.stop_event.wait(self.server.byte_delay_seconds)


@contextmanager
def run_fake_model_server():
    with FakeModelServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.stop_event.set()
            server.shutdown()

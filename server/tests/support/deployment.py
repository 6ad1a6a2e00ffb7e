"""Runs the server as an operator does: gunicorn and, with Redis, Celery processes."""

import os
import signal
import subprocess
import sys
from pathlib import Path

import requests

from .network import LOOPBACK, find_free_port, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]


class Deployment:
    def __init__(self, directory, settings):
        self.settings = settings
        self.log_path = directory / "server.log"
        self.processes = []

    def migrate_database(self):
        process = self.start_process("flask --app mileflare_server.app db upgrade")
        assert process.wait() == 0, self.read_log()

    def start_server(self):
        """Start one web process, and a worker if it needs one. Return the base URL."""
        if self.settings.get("redis_url"):
            self.start_worker()
        return self.start_web()

    def start_web(self):
        port = find_free_port()
        process = self.start_process("gunicorn", port=port)
        base_url = f"http://{LOOPBACK}:{port}"
        self._wait_for_startup(process, lambda: is_serving(base_url))
        return base_url

    def start_worker(self):
        name = f"worker{len(self.processes)}@test"
        process = self.start_process(f"celery -A mileflare_server.worker worker -l INFO -n {name}")
        self._wait_for_startup(process, lambda: f"{name} ready" in self.read_log())
        return process

    def start_process(self, command, **settings):
        environment = {
            name.upper(): str(value)
            for name, value in (self.settings | settings).items()
            if value is not None
        }
        with self.log_path.open("a") as log_file:
            process = subprocess.Popen(
                [sys.executable, "-m", *command.split()],
                cwd=SERVER_DIRECTORY,
                env=environment,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )
        self.processes.append(process)
        return process

    def kill_processes(self):
        for process in self.processes:
            kill_process_group(process)

    def read_log(self):
        return self.log_path.read_text()

    def _wait_for_startup(self, process, is_ready):
        wait_until(lambda: process.poll() is not None or is_ready())
        assert process.poll() is None, self.read_log()


def kill_process_group(process):
    if process.poll() is None:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


def is_serving(base_url):
    try:
        return requests.get(f"{base_url}/l", timeout=60).ok
    except requests.ConnectionError:
        return False

"""Decides what the operators' error mail contains."""

import logging
import traceback

from django.views.debug import ExceptionReporter


class TracebackOnlyReporter(ExceptionReporter):
    """Omits the request data, client address and settings that Django's own report includes."""

    def get_traceback_text(self) -> str:  # type: ignore[override]
        return "".join(traceback.format_exception(self.exc_type, self.exc_value, self.tb))


class ExceptionFilter(logging.Filter):
    """Passes unhandled exceptions only. Django logs every 5xx as an error, and a model outage causes thousands."""

    def filter(self, record: logging.LogRecord) -> bool:
        return record.exc_info is not None

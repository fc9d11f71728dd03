from config.settings import base
from dev.settings import *  # noqa: F403

# The base settings have the production throttle rates.
REST_FRAMEWORK = base.REST_FRAMEWORK | {"TEST_REQUEST_DEFAULT_FORMAT": "json"}
# The model_server fixture assigns the address, so that no test reaches a running development server.
MODEL_BASE_URL = ""

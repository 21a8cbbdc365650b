"""Entry point of gunicorn's gevent worker."""

import gc

from danji.adapters import create_production_app

app = create_production_app("gevent")
# Otherwise every full collection pauses all requests to scan the imported modules.
gc.freeze()

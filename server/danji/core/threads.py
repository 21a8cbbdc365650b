from collections.abc import Callable
from typing import ParamSpec, TypeVar

from gevent import get_hub

P = ParamSpec("P")
T = TypeVar("T")


def run_in_thread(function: Callable[P, T], *args: P.args, **kwargs: P.kwargs) -> T:
    """Run CPU-bound work in an OS thread, so that the gevent worker keeps serving requests."""
    return get_hub().threadpool.apply(function, args, kwargs)

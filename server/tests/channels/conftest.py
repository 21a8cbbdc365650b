"""A test that uses one of these fixtures runs once for each real adapter."""

import pytest

from danji.channels.enums import Channel


@pytest.fixture(params=list(Channel))
def channel(request):
    return request.param


@pytest.fixture
def provider(real_channels, channel):
    return real_channels[channel]


@pytest.fixture
def connection(connect_real_channel, channel):
    return connect_real_channel(channel)

import pytest

from danji.notifications.bizmessage.provider import BizMessageProvider
from danji.notifications.enums import ReviewStatus
from danji.notifications.provider import ProviderError, TemplateReview


@pytest.fixture
def provider(bizmessage):
    return BizMessageProvider(bizmessage.settings)


def test_registered_template_uses_kakao_variables(provider, bizmessage):
    provider.register_template("READY", "ready", "{customerName}님, 준비되었습니다.")

    assert bizmessage.templates["READY"]["templateContent"] == "#{customerName}님, 준비되었습니다."


def test_registered_template_is_in_review(provider):
    provider.register_template("READY", "ready", "준비되었습니다.")

    assert provider.fetch_template_review("READY").status is ReviewStatus.IN_REVIEW


def test_duplicate_template_code_raises(provider, bizmessage):
    bizmessage.add_template("CONFIRMED", "확정되었습니다.")

    with pytest.raises(ProviderError, match="invalid templateCode"):
        provider.register_template("CONFIRMED", "confirmed", "중복")


def test_unregistered_template_has_no_review(provider):
    assert provider.fetch_template_review("READY") is None


@pytest.mark.parametrize(
    "template",
    [
        {"kepStatus": "R", "templateComments": [{"commentContent": "광고성 문구"}]},
        {"inspectionStatus": "REJ", "comments": [{"content": "광고성 문구"}]},
    ],
)
def test_rejection_is_read_in_both_response_formats(provider, bizmessage, template):
    bizmessage.templates["READY"] = template

    expected = TemplateReview(ReviewStatus.REJECTED, "광고성 문구")
    assert provider.fetch_template_review("READY") == expected

import pytest


@pytest.mark.parametrize("support_email", ["help@danji.example", None])
def test_account_has_the_configured_support_email(
    owner_client, settings, monkeypatch, support_email
):
    monkeypatch.setattr(settings, "support_email", support_email)

    assert owner_client.get("/account").json["supportEmail"] == support_email

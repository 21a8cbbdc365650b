import gzip
import json

import pytest

from danji.order_forms.blocks import STANDARD_BLOCKS
from danji.order_forms.service import save_draft
from danji.public_orders import assets
from tests.fixtures.public_orders import get_page_data


@pytest.fixture
def static_directory(tmp_path, monkeypatch):
    """Replace the directory that `npm run build:web` fills with an empty one."""
    monkeypatch.setattr(assets, "STATIC_DIRECTORY", tmp_path)
    return tmp_path


def test_page_embeds_the_same_data_as_the_api(client, shop, cake):
    page_data = get_page_data(client.get(f"/s/{shop.slug}"))

    assert page_data == {"view": "form", "content": client.get(f"/public/{shop.slug}").json}


def test_inactive_item_is_excluded(client, shop, create_menu_item):
    create_menu_item(shop, active=False)

    assert client.get(f"/public/{shop.slug}").json["menuItems"] == []


def test_unpublished_draft_is_excluded(client, shop):
    save_draft(shop, list(reversed(STANDARD_BLOCKS)))

    form = client.get(f"/public/{shop.slug}").json["form"]

    assert form["blocks"] == list(STANDARD_BLOCKS)
    assert "draftBlocks" not in form


def test_bank_details_are_excluded(client, create_shop):
    shop = create_shop(bank_info="Sample Bank 000-1234-5678")

    assert "000-1234-5678" not in client.get(f"/s/{shop.slug}").text


def test_slug_ignores_case_and_a_trailing_slash(client, shop):
    assert client.get(f"/s/{shop.slug.upper()}/").status_code == 200


def test_link_preview_has_the_shop_name_and_photo(client, shop, create_media):
    shop.photo_id = create_media(shop).id

    html = client.get(f"/s/{shop.slug}").text

    assert 'property="og:title" content="Butter Moon 주문서"' in html
    assert f'property="og:image" content="https://danji.example{shop.photo_url}"' in html


def test_shop_text_cannot_add_markup(client, create_shop):
    name = '"></script><script>{0}'
    shop = create_shop(name=name, introduction=name)

    response = client.get(f"/s/{shop.slug}")

    assert "<script>" not in response.text
    assert get_page_data(response)["content"]["shop"]["name"] == name


def test_policy_forbids_inline_scripts(client, shop):
    policy = client.get(f"/s/{shop.slug}").headers["Content-Security-Policy"]

    assert "default-src 'self'" in policy
    assert "unsafe" not in policy


def test_unknown_shop_gets_a_page_in_the_browsers_language(client):
    response = client.get("/s/no-such-shop", headers={"Accept-Language": "en-GB"})

    assert (response.status_code, get_page_data(response)) == (404, {"view": "shopNotFound"})
    assert '<html lang="en">' in response.text


def test_page_links_the_built_files(client, shop, static_directory):
    manifest = {
        assets.ENTRY_MODULE: {"file": "main-1.js", "css": ["main-1.css"]},
        assets.ICON_SOURCE: {"file": "icon-1.svg"},
    }
    (static_directory / "manifest.json").write_text(json.dumps(manifest))

    html = client.get(f"/s/{shop.slug}").text

    assert 'src="/assets/main-1.js"' in html
    assert 'href="/assets/main-1.css"' in html
    assert 'rel="icon" href="/assets/icon-1.svg"' in html


def test_missing_build_is_logged(client, shop, static_directory, caplog):
    client.get(f"/s/{shop.slug}")

    assert "npm run build:web" in caplog.text


def test_script_is_sent_compressed(client, static_directory):
    (static_directory / "main-1.js").write_text("export {};")

    response = client.get("/assets/main-1.js", headers={"Accept-Encoding": "gzip"})

    assert gzip.decompress(response.data) == b"export {};"

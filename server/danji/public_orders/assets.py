"""The script, style sheets and icon that `npm run build:web` writes."""

import json
import logging
from dataclasses import dataclass, field
from pathlib import Path

logger = logging.getLogger(__name__)

STATIC_DIRECTORY = Path(__file__).parent / "static"
ENTRY_MODULE = "src/main.tsx"
ICON_SOURCE = "../assets/icon.svg"


@dataclass(frozen=True)
class PageAssets:
    """File names in `STATIC_DIRECTORY`."""

    script: str | None = None
    style_sheets: list[str] = field(default_factory=list)
    icon: str | None = None


def load_page_assets() -> PageAssets:
    """Read Vite's manifest. Without a build, pages show only their fallback text."""
    manifest_path = STATIC_DIRECTORY / "manifest.json"
    try:
        manifest = json.loads(manifest_path.read_bytes())
    except FileNotFoundError:
        logger.error("%s is missing: run `npm run build:web`", manifest_path)
        return PageAssets()
    entry = manifest[ENTRY_MODULE]
    icon = manifest.get(ICON_SOURCE, {})
    return PageAssets(entry["file"], entry["css"], icon.get("file"))

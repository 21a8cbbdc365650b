"""The script and style sheets that `npm run build:web` writes."""

import json
import logging
from dataclasses import dataclass, field
from pathlib import Path

logger = logging.getLogger(__name__)

STATIC_DIRECTORY = Path(__file__).parent / "static"
ENTRY_MODULE = "src/main.tsx"


@dataclass(frozen=True)
class PageAssets:
    """File names in `STATIC_DIRECTORY`."""

    script: str | None = None
    style_sheets: list[str] = field(default_factory=list)


def load_page_assets() -> PageAssets:
    """Read Vite's manifest. Without a build, pages show only their fallback text."""
    manifest_path = STATIC_DIRECTORY / "manifest.json"
    try:
        entry = json.loads(manifest_path.read_bytes())[ENTRY_MODULE]
    except FileNotFoundError:
        logger.error("%s is missing: run `npm run build:web`", manifest_path)
        return PageAssets()
    return PageAssets(entry["file"], entry["css"])

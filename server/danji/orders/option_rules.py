"""Option group rules. src/domain/optionRules.ts is the clients' counterpart."""

from danji.menu.models import OptionGroup


def find_option_error(group: OptionGroup, pick_count: int) -> str | None:
    """Return the error code for `pick_count` picks in `group`, or None if they are allowed."""
    if group.required and pick_count == 0:
        return "choice_required"
    if pick_count > (group.max_picks if group.multi else 1):
        return "too_many_choices"
    return None

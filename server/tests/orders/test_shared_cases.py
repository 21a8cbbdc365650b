"""The table of cases that src/domain is tested against too."""

import json
from datetime import timedelta
from pathlib import Path

import pytest

from danji.menu.models import OptionGroup
from danji.orders.option_rules import find_option_error
from danji.orders.pricing import calculate_balance, calculate_total, calculate_unit_price
from danji.orders.status import (
    EDITABLE_STATUSES,
    INACTIVE_STATUSES,
    OrderStatus,
    list_next_statuses,
)
from tests.fixtures.orders import SATURDAY_2PM

CASES_PATH = Path(__file__).parents[3] / "src/domain/orderRuleCases.json"
CASES = json.loads(CASES_PATH.read_text(encoding="utf-8"))


def parametrize_cases(table_name, id_key="name"):
    return pytest.mark.parametrize("case", CASES[table_name], ids=lambda case: case[id_key])


@parametrize_cases("totals")
def test_total_matches_the_shared_cases(case):
    lines = [
        {**line, "unitPrice": calculate_unit_price(line["basePrice"], line["priceDeltas"])}
        for line in case["lines"]
    ]

    assert calculate_total(lines, case["adjustmentAmount"]) == case["expectedTotal"]


@parametrize_cases("balances")
def test_balance_matches_the_shared_cases(case):
    balance = calculate_balance(OrderStatus(case["status"]), case["total"], case["amountPaid"])

    assert balance == (case["expected"]["balanceDue"], case["expected"]["refundDue"])


@parametrize_cases("optionGroups")
def test_option_group_matches_the_shared_cases(case):
    group = OptionGroup(required=case["required"], multi=case["multi"], max_picks=case["maxPicks"])

    assert find_option_error(group, case["pickCount"]) == case["expectedError"]


def test_cases_cover_every_status():
    assert [case["status"] for case in CASES["statuses"]] == list(OrderStatus)


@parametrize_cases("statuses", "status")
def test_transitions_until_pickup_match_the_shared_cases(case):
    next_statuses = list_next_statuses(OrderStatus(case["status"]), SATURDAY_2PM, SATURDAY_2PM)

    assert next_statuses == case["nextBeforePickup"]


@parametrize_cases("statuses", "status")
def test_transitions_after_pickup_match_the_shared_cases(case):
    now = SATURDAY_2PM + timedelta(seconds=1)

    next_statuses = list_next_statuses(OrderStatus(case["status"]), SATURDAY_2PM, now)

    assert next_statuses == case["nextAfterPickup"]


@parametrize_cases("statuses", "status")
def test_status_groups_match_the_shared_cases(case):
    assert (case["status"] in EDITABLE_STATUSES) == case["isEditable"]
    assert (case["status"] not in INACTIVE_STATUSES) == case["isActive"]

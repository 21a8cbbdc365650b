from danji.shops import schedule
from danji.shops.blueprint import OwnerBlueprint, get_current_shop
from danji.shops.schedule_schemas import (
    DateOverrideInput,
    DateOverrideInputSchema,
    DateRange,
    DateRangeSchema,
    ShopCalendarSchema,
)

blueprint = OwnerBlueprint("schedule", __name__, url_prefix="/shop")


@blueprint.get("/calendar")
@blueprint.arguments(DateRangeSchema, location="query")
@blueprint.response(200, ShopCalendarSchema)
def get_shop_calendar(dates: DateRange) -> dict[str, object]:
    return {
        "overrides": schedule.list_date_overrides(get_current_shop(), dates),
        "holidays": schedule.list_holidays(dates),
    }


@blueprint.put("/date-overrides")
@blueprint.arguments(DateOverrideInputSchema)
@blueprint.response(204)
def set_date_overrides(values: DateOverrideInput) -> None:
    schedule.set_date_overrides(get_current_shop(), values)


@blueprint.delete("/date-overrides")
@blueprint.arguments(DateRangeSchema, location="query")
@blueprint.response(204)
def delete_date_overrides(dates: DateRange) -> None:
    schedule.delete_date_overrides(get_current_shop(), dates)

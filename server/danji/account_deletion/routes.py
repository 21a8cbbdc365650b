from danji.account_deletion import service
from danji.accounts.blueprint import AccountBlueprint, get_token_claims

blueprint = AccountBlueprint("account_deletion", __name__)


@blueprint.delete("/account")
@blueprint.response(204)
def delete_account() -> None:
    service.delete_account(get_token_claims().account_id)

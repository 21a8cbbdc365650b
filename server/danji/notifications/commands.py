import click
from flask.cli import with_appcontext

from danji.notifications.default_templates import DEFAULT_BODIES, get_default_code
from danji.notifications.provider import ProviderError, get_message_provider
from danji.notifications.templates import fetch_or_start_review


@click.command("register-templates")
@with_appcontext
def register_default_templates() -> None:
    """Submit the default templates that the provider lacks, and print each review's status."""
    provider = get_message_provider()
    if provider is None:
        raise click.ClickException("no message provider is configured: set BIZMESSAGE_BASE_URL")
    for language, bodies in DEFAULT_BODIES.items():
        for trigger, body in bodies.items():
            code = get_default_code(body)
            try:
                review = fetch_or_start_review(provider, code, trigger, body)
            except ProviderError as error:
                raise click.ClickException(f"template {code}: {error}") from error
            click.echo(f"{language} {trigger:<15} {code} {review.status} {review.comment or ''}")

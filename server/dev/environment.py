"""Commands that create and remove the database and Redis keys of a development or test run."""

import sys

import click
from flask_migrate import upgrade
from sqlalchemy.exc import OperationalError
from sqlalchemy_utils import create_database, database_exists, drop_database

from danji.core.database import db
from danji.core.health import UnavailableError, check_connections
from danji.core.redis import build_redis_key, get_redis
from dev.app import create_dev_app
from dev.demo.seed import seed_demo_shops


def delete_redis_keys() -> None:
    for key in get_redis().scan_iter(build_redis_key("*"), count=1000):
        get_redis().delete(key)


@click.group()
@click.pass_context
def cli(context: click.Context) -> None:
    context.with_resource(create_dev_app().app_context())


@cli.command("create")
@click.option("--seed", is_flag=True, help="Add the demo shops unless they exist.")
def create_environment(seed: bool) -> None:
    try:
        if not database_exists(db.engine.url):
            create_database(db.engine.url)
        check_connections()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(f"cannot connect to PostgreSQL at DATABASE_URL: {reason}")
    except UnavailableError as error:
        sys.exit(error.message)
    upgrade()
    if seed:
        seed_demo_shops()
        db.session.commit()


@cli.command("drop")
def drop_environment() -> None:
    drop_database(db.engine.url)
    delete_redis_keys()


if __name__ == "__main__":
    cli()

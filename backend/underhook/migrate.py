from alembic import command
from alembic.config import Config

from underhook.database import exit_on_database_error
from underhook.settings import DatabaseSettings, load_settings_or_exit


def upgrade_database(database_url: str, script_location: str) -> None:
    """Apply the pending migrations in `script_location` to `database_url`."""
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", script_location)
    command.upgrade(config, "head")


def main() -> None:
    """Run `underhook-migrate`, which applies the migrations packaged in the wheel."""
    settings = load_settings_or_exit(DatabaseSettings)
    with exit_on_database_error():
        upgrade_database(settings.database_url, "underhook:migrations")

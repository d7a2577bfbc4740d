from alembic import context
from sqlalchemy import NullPool, create_engine

import underhook.app  # noqa: F401  (registers every feature's tables on Base.metadata)
from underhook.database import DRIVER_URL, Base, build_connect_arguments
from underhook.settings import DatabaseSettings, load_settings_or_exit

database_url = (
    context.config.attributes.get("database_url")
    or load_settings_or_exit(DatabaseSettings).database_url
)
engine = create_engine(
    DRIVER_URL, connect_args=build_connect_arguments(database_url), poolclass=NullPool
)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()

from alembic import context
from sqlalchemy import NullPool, create_engine

import underhook.app  # noqa: F401  (registers every feature's tables on Base.metadata)
from underhook.database import Base, build_driver_url
from underhook.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or str(DatabaseSettings().database_url)

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()

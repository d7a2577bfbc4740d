from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from underhook.account.models import AccountRow
from underhook.database import Base


class RecordRow(Base):
    """The merged version of a record of any entity."""

    __tablename__ = "record"
    __table_args__ = (UniqueConstraint("account_id", "revision"),)

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(AccountRow.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[str] = mapped_column(primary_key=True)
    entity: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    # Null in a tombstone.
    data: Mapped[dict[str, object] | None] = mapped_column(JSONB(none_as_null=True))
    # ISO 8601 timestamps of the fields that changed before `updated_at`.
    field_updated_at: Mapped[dict[str, str]] = mapped_column(JSONB, server_default="{}")
    size_bytes: Mapped[int]

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, func
from sqlalchemy.orm import Mapped, mapped_column

from underhook.database import Base


class AccountRow(Base):
    """Every change to an account's records or media first locks this row."""

    __tablename__ = "account"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    next_cleanup_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)

    # The revision of the record written last. A cursor is a revision plus `cursor_offset`.
    revision: Mapped[int] = mapped_column(BigInteger, server_default="0")
    cursor_offset: Mapped[int] = mapped_column(BigInteger, server_default="0")

    # Usage of the quota.
    record_count: Mapped[int] = mapped_column(server_default="0")
    stored_bytes: Mapped[int] = mapped_column(BigInteger, server_default="0")

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from underhook.account.models import AccountRow
from underhook.database import Base


class MediaFileRow(Base):
    __tablename__ = "media_file"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(AccountRow.id, ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[UUID] = mapped_column(primary_key=True)
    size_bytes: Mapped[int]
    # When a cleanup first found that no record has this key.
    unused_since: Mapped[datetime | None]


class DirectoryDeletionRow(Base):
    """A deleted account whose media directory may still exist."""

    __tablename__ = "directory_deletion"

    account_id: Mapped[UUID] = mapped_column(primary_key=True)

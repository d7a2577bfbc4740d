from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from underhook.account.models import AccountRow
from underhook.database import Base


class SignInCodeRow(Base):
    """The newest code of an email address, which need not have an account."""

    __tablename__ = "sign_in_code"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]


class CodeRequestRow(Base):
    """A request for a code, counted by the rate limits."""

    __tablename__ = "code_request"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null if the mail was not sent.
    email_hash: Mapped[bytes | None] = mapped_column(index=True)
    network_hash: Mapped[bytes] = mapped_column(index=True)
    requested_at: Mapped[datetime]


class SessionRow(Base):
    """One sign-in on one device. A token is valid only while its row exists."""

    __tablename__ = "session"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Null after the account is deleted, which distinguishes a deletion from a sign-out.
    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(AccountRow.id, ondelete="SET NULL"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)

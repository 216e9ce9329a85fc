from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import Field

from mossrose.core.database import TableModel, create_enum_type
from mossrose.encryption.columns import EncryptedText
from mossrose.subscriptions.verification import Store


class StorePurchase(TableModel, table=True):
    """The newest `VerifiedPurchase` of one store subscription, and the account that holds it."""

    __tablename__ = "store_purchases"
    __table_args__ = (UniqueConstraint("store", "purchase_id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    store: Store = Field(sa_type=create_enum_type(Store))
    purchase_id: str
    proof: str = Field(sa_type=EncryptedText, repr=False)
    expires_at: datetime
    purchased_at: datetime
    issued_at: datetime

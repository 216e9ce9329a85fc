from mossrose.core.schemas import ApiModel


class ContactDetails(ApiModel):
    email: str

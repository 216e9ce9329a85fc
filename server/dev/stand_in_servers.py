"""Local HTTP servers that replace the model servers of a deployment."""

from dataclasses import dataclass


@dataclass(frozen=True, kw_only=True)
class StandInServer:
    name: str
    # A function that returns the ASGI app, as `module:function`.
    app_factory: str
    # The server listens on the API's port plus this offset.
    port_offset: int
    # Receives the server's origin plus `url_path`. If it is already set, no stand-in starts.
    url_variable: str
    url_path: str


STAND_IN_SERVERS: list[StandInServer] = [
    StandInServer(
        name="language model",
        app_factory="dev.language_model.app:create_stand_in_app",
        port_offset=1,
        url_variable="LANGUAGE_MODEL_URL",
        url_path="/v1",
    ),
    StandInServer(
        name="speech to text",
        app_factory="dev.speech_server:create_stand_in_app",
        port_offset=2,
        url_variable="SPEECH_TO_TEXT_URL",
        url_path="/v1",
    ),
]

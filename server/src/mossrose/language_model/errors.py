from mossrose.core.errors import ServiceUnavailableError


class LanguageModelUnavailableError(ServiceUnavailableError):
    code = "language_model_unavailable"
    message = "The language model returned no valid reply."

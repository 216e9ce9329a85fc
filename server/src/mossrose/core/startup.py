from mossrose.core.logs import configure_logging
from mossrose.settings import Settings, load_settings


def initialize_process() -> Settings:
    """Load the settings and configure logging. Every entry point and command calls this first."""
    settings = load_settings()
    configure_logging(settings)
    return settings

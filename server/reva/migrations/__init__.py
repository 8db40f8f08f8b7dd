from alembic import command
from alembic.config import Config


def upgrade_database(database_url: str) -> None:
    """Apply every pending migration. Starts an event loop, so async callers use a thread."""
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "reva:migrations")
    command.upgrade(config, "head")

from sqlalchemy import make_url, select

from rotalift.database import open_transaction
from rotalift.settings import DatabaseSettings


async def test_accepts_a_url_with_sslmode(settings):
    url = make_url(str(settings.database_url)).update_query_dict({"sslmode": "prefer"})
    database_settings = DatabaseSettings(database_url=url.render_as_string(hide_password=False))

    async with open_transaction(database_settings) as session:
        assert await session.scalar(select(1)) == 1

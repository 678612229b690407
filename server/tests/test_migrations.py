from io import StringIO

from alembic import command

from dev.databases import build_alembic_config, open_temporary_database


def run_alembic_check(config):
    config.stdout = StringIO()
    command.check(config)
    return config.stdout.getvalue().strip()


def test_migrations_from_empty_match_the_models(database_settings):
    config = build_alembic_config(database_settings)

    assert run_alembic_check(config) == "No new upgrade operations detected."


def test_migrations_apply_again_after_a_full_downgrade():
    with open_temporary_database() as settings:
        config = build_alembic_config(settings)
        command.downgrade(config, "base")
        command.upgrade(config, "head")

        assert run_alembic_check(config) == "No new upgrade operations detected."

import asyncio

import pytest
from typer.testing import CliRunner

from rotalift.cli import cli


@pytest.fixture
def run_command(settings):
    async def invoke_cli(*arguments):
        environment = {
            "DATABASE_URL": str(settings.database_url),
            "REDIS_URL": str(settings.redis_url),
            "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        }
        # The command starts its own event loop, which needs another thread.
        return await asyncio.to_thread(
            CliRunner().invoke, cli, ["reports", *arguments], env=environment
        )

    return invoke_cli


@pytest.fixture
async def report_id(owner, member, challenge, run_command):
    await owner.post_action(challenge, "report", {"userId": member.id, "reason": "cheating"})
    return (await run_command("list")).output.split()[0]


@pytest.mark.usefixtures("report_id")
async def test_lists_a_repeated_report_once(run_command, owner, member, challenge):
    await owner.post_action(challenge, "report", {"userId": member.id, "reason": "cheating"})

    assert (await run_command("list")).output.endswith("Open reports: 1\n")


@pytest.mark.usefixtures("report_id")
async def test_a_report_outlives_a_rename_and_its_challenge(run_command, owner, member, challenge):
    await member.send_request("PATCH", "/me", {"displayName": "Renamed"})
    await owner.delete_resource(challenge)

    result = await run_command("list")

    assert f"cheating  'Member' ({member.id}) in 'Ward steps'" in result.output


@pytest.mark.parametrize(
    ("action", "expected_entries"),
    [
        ("dismiss", [("Member", "unscored", None, None)]),
        ("remove-score", [("Member", "removed", None, None)]),
        ("remove-member", []),
    ],
)
async def test_resolving_applies_the_action_and_closes_the_report(
    run_command, report_id, owner, challenge, action, expected_entries
):
    await run_command("resolve", report_id, "--action", action)

    assert (await owner.list_entries(challenge))[1:] == expected_entries
    assert (await run_command("list")).output == "Open reports: 0\n"


async def test_a_removal_reaches_open_boards(run_command, report_id, owner, challenge, server_url):
    async with owner.open_socket(server_url, challenge) as socket:
        await socket.receive_board()

        await run_command("resolve", report_id, "--action", "remove-member")

        assert await socket.receive_scores() == {"Owner": None}


async def test_a_removal_in_a_deleted_challenge_leaves_the_report_open(
    run_command, report_id, owner, challenge
):
    await owner.delete_resource(challenge)

    result = await run_command("resolve", report_id, "--action", "remove-score")

    assert result.exit_code == 2
    assert (await run_command("list")).output.endswith("Open reports: 1\n")


async def test_refuses_an_unknown_report_id(run_command):
    result = await run_command("resolve", "0", "--action", "dismiss")

    assert "no open report has id 0" in result.output

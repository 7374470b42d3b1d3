import pytest

from sadu.auth.codes import CODE_MAILS
from sadu.core.formatting import localize_digits


@pytest.fixture
async def challenge(create_user, anonymous):
    await create_user("sara", password="password", requires_one_time_code=True)
    return (await anonymous.post("/auth/login", json={"username": "sara", "password": "password"})).json()


@pytest.fixture
def post_code(anonymous, challenge):
    return lambda code: anonymous.post(
        "/auth/otp", json={"challengeId": challenge["challengeId"], "code": code}
    )


@pytest.fixture
def post_resend(anonymous, challenge):
    return lambda: anonymous.post("/auth/otp/resend", json={"challengeId": challenge["challengeId"]})


async def test_challenge_holds_no_token(challenge):
    assert set(challenge) == {"challengeId", "maskedEmail", "expiresAt"}


@pytest.mark.parametrize("language", ["en", "ar"])
async def test_emailed_code_signs_in_with_either_digit_set(post_code, mailer, language):
    response = await post_code(localize_digits(mailer.get_last_code(), language))

    assert "accessToken" in response.json()


async def test_code_works_once(post_code, mailer):
    await post_code(mailer.get_last_code())

    assert (await post_code(mailer.get_last_code())).json()["code"] == "code_expired"


async def test_code_expires_after_ten_minutes(post_code, mailer, clock):
    clock.advance(minutes=10)

    assert (await post_code(mailer.get_last_code())).json()["code"] == "code_expired"


async def test_correct_code_is_refused_after_five_wrong_ones(post_code, mailer):
    for _ in range(5):
        await post_code("wrong")

    assert (await post_code(mailer.get_last_code())).status_code == 429


async def test_resend_replaces_the_code(post_resend, post_code, mailer):
    first_code = mailer.get_last_code()

    await post_resend()

    responses = [await post_code(first_code), await post_code(mailer.get_last_code())]
    assert [response.status_code for response in responses] == [401, 200]


async def test_failed_resend_keeps_the_delivered_code(post_resend, post_code, mailer):
    mailer.is_available = False
    await post_resend()

    assert (await post_code(mailer.get_last_code())).status_code == 200


async def test_failed_mails_do_not_count_towards_the_limit(post_resend, mailer):
    mailer.is_available = False
    for _ in range(CODE_MAILS.max_count):
        await post_resend()
    mailer.is_available = True

    assert (await post_resend()).status_code == 200


async def test_no_database_connection_is_held_while_a_code_is_mailed(runtime, anonymous, create_user, mailer):
    await create_user("sara", password="password", requires_one_time_code=True)
    connection_counts = []

    async def count_connections(_mail):
        connection_counts.append(runtime.engine.pool.checkedout())

    mailer.send_mail = count_connections

    await anonymous.post("/auth/login", json={"username": "sara", "password": "password"})

    assert connection_counts == [0]

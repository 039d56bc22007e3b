import pytest

from tests.support.api import get_error, get_field_errors, get_json
from tests.support.donations import create_donation, void_donation
from tests.support.receipts import (
    create_donation_with_receipt,
    download_receipt,
    set_trust_details,
)


@pytest.fixture
async def donation(admin):
    await set_trust_details(admin)
    return await create_donation_with_receipt(admin, donorEmail="anita@example.org")


async def email_receipt(client, donation, **body):
    return await client.post(f"/donations/{donation['id']}/email-receipt", json=body)


async def test_donor_receives_the_issued_pdf(admin, mailer, donation):
    get_json(await email_receipt(admin, donation))

    (message,) = mailer.messages
    (attachment,) = message.iter_attachments()
    assert (message["To"], attachment.get_filename()) == ("anita@example.org", "TR-2027-00001.pdf")
    assert attachment.get_content() == await download_receipt(admin, donation)


async def test_delivery_to_a_given_address_is_recorded(admin, donation):
    result = get_json(await email_receipt(admin, donation, email="Son@Example.org"))

    assert result["receiptEmailedTo"] == "son@example.org"


async def test_no_database_connection_is_held_while_sending(
    admin, context, mailer, donation, monkeypatch
):
    connection_counts = []

    async def count_connections(message):
        connection_counts.append(context.engine.pool.checkedout())

    monkeypatch.setattr(mailer, "send", count_connections)

    get_json(await email_receipt(admin, donation))

    assert connection_counts == [0]


async def test_failed_delivery_is_reported_and_not_recorded(admin, mailer, donation):
    mailer.is_available = False

    response = await email_receipt(admin, donation)

    assert get_error(response) == (503, "mail_unavailable")
    assert get_json(await admin.get(f"/donations/{donation['id']}"))["receiptEmailedAt"] is None


async def test_address_is_required_when_the_donor_has_none(admin):
    await set_trust_details(admin)

    response = await email_receipt(admin, await create_donation_with_receipt(admin))

    assert get_field_errors(response) == {"email": "missing"}


async def test_donation_without_a_receipt_is_refused(admin):
    response = await email_receipt(admin, await create_donation(admin), email="a@example.org")

    assert get_error(response) == (409, "donation_has_no_receipt")


async def test_voided_receipt_is_not_sent(admin, donation):
    await void_donation(admin, donation)

    assert get_error(await email_receipt(admin, donation)) == (409, "donation_voided")

import csv
import io
import json

from openpyxl import Workbook

from tests.support.api import get_json

HEADER = ["Date", "Donor name", "Amount", "Method", "Campaign", "PAN", "Address", "Receipt number"]
GAURI = {"name": "Gauri Kamath", "pan": "BBBPK2345C", "address": "4 Temple Street, Udupi 576101"}
YEAR_RANGE = {"dateFrom": "2026-04-01", "dateTo": "2027-03-31"}


def build_row(
    date="2026-04-07",
    name="Gauri Kamath",
    amount="2501",
    method="upi",
    campaign="",
    pan="",
    address="",
    number="",
):
    return [date, name, amount, method, campaign, pan, address, number]


LEDGER_ROWS = [
    build_row(**GAURI, campaign="Gaushala", number="R-11"),
    build_row("2026-06-19", "महेश जोशी", "750.25", "cash", number="R-12"),
    build_row("2026-09-03", "José D’Souza", "125000", "cheque", "New hall", number="R-13"),
    build_row("2026-11-02", **GAURI, amount="9000", method="bank", campaign="Gaushala"),
]
LEDGER_AMOUNT = 1_37_251_25


def build_csv(rows, *, header=HEADER, encoding="utf-8", **dialect):
    output = io.StringIO()
    csv.writer(output, **dialect).writerows([header, *rows] if header else rows)
    return output.getvalue().encode(encoding)


def build_workbook(**rows_by_sheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    return save_workbook(workbook)


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


async def upload_ledger(client, content, *, dry_run=False, mapping=None, **fields):
    if mapping is not None:
        fields["columnMapping"] = json.dumps(mapping)
    return await client.post(
        "/donations/import",
        params={"dryRun": dry_run},
        files={"file": ("ledger.csv", content)},
        data=fields,
    )


async def import_rows(client, rows, **options):
    return get_json(await upload_ledger(client, build_csv(rows), **options))


async def void_import(client, result):
    return await client.post(f"/imports/{result['importId']}/void", json={"reason": "Wrong file"})


async def get_ledger(client, **params):
    return get_json(await client.get("/donations", params={"limit": 5000} | params))


async def get_report(client, name, **params):
    return get_json(await client.get(f"/reports/{name}", params=params))


def get_issues(issues):
    return [(issue["rowNumber"], issue["code"]) for issue in issues]
